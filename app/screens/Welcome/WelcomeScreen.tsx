import chevronDownIcon from '@iconify-icons/fluent/chevron-down-24-filled';
import globeIcon from '@iconify-icons/fluent/globe-24-filled';
import mailIcon from '@iconify-icons/fluent/mail-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmphasizedText } from '@/components/EmphasizedText';
import { TitleHeader } from '@/components/Headers';
import { InterfaceLanguageSheet } from '@/components/InterfaceLanguageSheet';
import { LegalNotice } from '@/components/LegalNotice';
import { Button, Column, Page, spacing, Text } from '@/design-system';
import { NATIVE_LANGUAGE_NAMES } from '@/domain/languages';
import { useLocalization } from '@/hooks/useLocalization';
import type { ScreenProps } from '@/navigators/types';
import { useServices } from '@/services/context';

import { GoogleButton } from './GoogleButton';
import { WelcomeArtwork } from './WelcomeArtwork';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useLocalization();
  const { googleSignIn } = useServices();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const languageButton = (
    <Button
      variant="secondary"
      size="small"
      icon={globeIcon}
      trailingIcon={chevronDownIcon}
      label={NATIVE_LANGUAGE_NAMES[uiLanguage]}
      onPress={() => setIsLanguageSheetOpen(true)}
    />
  );
  const footer = (
    <>
      <Button
        icon={mailIcon}
        label={t('auth.welcome.continueWithEmail')}
        onPress={() => navigation.navigate('EmailEntry')}
      />
      {googleSignIn && <GoogleButton googleSignIn={googleSignIn} />}
      <Column style={styles.legalNotice}>
        <LegalNotice />
      </Column>
    </>
  );

  return (
    <Page header={<TitleHeader title="Myna" trailing={languageButton} />} footer={footer}>
      <Column gap="sm" justify="space-evenly" style={styles.content}>
        <WelcomeArtwork />
        <Column gap="xs">
          <EmphasizedText
            role="heading"
            variant="hero"
            align="center"
            emphasis={{ color: 'brand' }}
          >
            {t('auth.welcome.title')}
          </EmphasizedText>
          <Text color="secondary" align="center">
            {t('auth.welcome.subtitle')}
          </Text>
        </Column>
      </Column>
      <InterfaceLanguageSheet
        isOpen={isLanguageSheetOpen}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  legalNotice: { paddingTop: spacing.xs },
});
