import downloadIcon from '@iconify-icons/fluent/arrow-download-24-filled';
import swapIcon from '@iconify-icons/fluent/arrow-swap-24-filled';
import themeIcon from '@iconify-icons/fluent/dark-theme-24-filled';
import documentIcon from '@iconify-icons/fluent/document-text-24-filled';
import globeIcon from '@iconify-icons/fluent/globe-24-filled';
import helpIcon from '@iconify-icons/fluent/question-circle-24-filled';
import shieldIcon from '@iconify-icons/fluent/shield-24-filled';
import targetIcon from '@iconify-icons/fluent/target-arrow-24-filled';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Theme } from '@/api/generated';
import { CourseSheet } from '@/components/courses/CourseSwitcher';
import { TitleHeader } from '@/components/Headers';
import { InterfaceLanguageSheet } from '@/components/InterfaceLanguageSheet';
import { PlanRow } from '@/components/PlanRow';
import {
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Page,
  SegmentedControl,
  spacing,
  Text,
} from '@/design-system';
import { NATIVE_LANGUAGE_NAMES } from '@/domain/languages';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useDownloadSummary } from '@/hooks/useDownloads';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import type { ScreenProps } from '@/navigators/types';
import { usePreferencesStore } from '@/stores/preferences';
import { updateProfile } from '@/sync/account';

import { DeleteAccountRow } from './DeleteAccountRow';
import { ReminderRow } from './ReminderRow';
import { SignOutRow } from './SignOutRow';

const WEB_PAGES = [
  { page: 'help', icon: helpIcon },
  { page: 'privacy', icon: shieldIcon },
  { page: 'terms', icon: documentIcon },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { theme, uiLanguage } = usePreferencesStore();
  const { targetLang, level } = useActiveEnrollment();
  const downloadSummary = useDownloadSummary();
  const openWebPage = useOpenWebPage();
  const [openSheet, setOpenSheet] = useState<'language' | 'course' | null>(null);

  return (
    <Page gap="xl" header={<TitleHeader hasBackButton title={t('settings.title')} />}>
      <ListGroup title={t('settings.groups.appearance')}>
        <Column style={{ paddingBottom: spacing.md }}>
          <ListRow
            leading={<IconTile icon={themeIcon} fill="violet" />}
            title={t('settings.theme')}
          />
          <SegmentedControl
            label={t('settings.theme')}
            options={Object.values(Theme).map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={(value) => updateProfile({ theme: value })}
          />
        </Column>
        <ListRow
          leading={<IconTile icon={globeIcon} fill="mint" />}
          title={t('common.interfaceLanguage')}
          value={NATIVE_LANGUAGE_NAMES[uiLanguage]}
          onPress={() => setOpenSheet('language')}
        />
      </ListGroup>

      <ListGroup title={t('settings.groups.learning')}>
        <ListRow
          leading={<IconTile icon={swapIcon} fill="lemon" />}
          title={t('settings.switchCourse')}
          value={`${t(`common.languages.${targetLang}`)} · ${level}`}
          onPress={() => setOpenSheet('course')}
        />
        <ReminderRow />
        <ListRow
          leading={<IconTile icon={downloadIcon} fill="peach" />}
          title={t('settings.downloads')}
          value={downloadSummary}
          onPress={() => navigation.navigate('Downloads')}
        />
        <ListRow
          leading={<IconTile icon={targetIcon} fill="mint" />}
          title={t('settings.retakePlacement')}
          onPress={() => navigation.navigate('Placement')}
        />
      </ListGroup>

      <ListGroup title={t('settings.groups.account')}>
        <PlanRow />
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>

      <ListGroup title={t('settings.groups.about')}>
        {WEB_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            leading={<IconTile icon={icon} />}
            title={t(`settings.pages.${page}`)}
            onPress={() => openWebPage(page)}
          />
        ))}
      </ListGroup>

      <Text variant="caption" color="secondary" align="center">
        Myna {Constants.expoConfig?.version}
      </Text>

      <InterfaceLanguageSheet
        isOpen={openSheet === 'language'}
        onClose={() => setOpenSheet(null)}
      />
      <CourseSheet isOpen={openSheet === 'course'} onClose={() => setOpenSheet(null)} />
    </Page>
  );
}
