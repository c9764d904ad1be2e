import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Span, Text } from '@/design-system';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const links = {
    terms: <Span role="link" style={styles.link} onPress={() => openWebPage('terms')} />,
    privacy: <Span role="link" style={styles.link} onPress={() => openWebPage('privacy')} />,
  };
  return (
    <Text variant="caption" color="secondary" align="center">
      <Trans t={t} i18nKey="common.legalNotice" components={links} />
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
