import downloadIcon from '@iconify-icons/fluent/arrow-download-24-filled';
import airplanePicture from '@iconify-icons/fluent-emoji-flat/airplane';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleHeader } from '@/components/Headers';
import { QueryFallback } from '@/components/states/QueryStates';
import { StateView } from '@/components/states/StateView';
import { Button, Card, Column, Halo, Icon, Page, Row, Text } from '@/design-system';
import type { Download } from '@/domain/downloads';
import { useDownloads, useDownloadSummary } from '@/hooks/useDownloads';

import { CourseDownloads } from './CourseDownloads';

function SummaryCard(): ReactNode {
  const { t } = useTranslation();
  const summary = useDownloadSummary();
  if (!summary) return null;
  return (
    <Card fill="peach">
      <Row gap="lg">
        <Column flex={1} gap="xxs">
          <Text variant="label">{t('common.offline.available')}</Text>
          <Text variant="section" weight="extrabold">
            {summary}
          </Text>
          <Text variant="bodySmall">{t('courses.downloads.description')}</Text>
        </Column>
        <Halo diameter={140}>
          <Icon icon={airplanePicture} size={64} />
        </Halo>
      </Row>
    </Card>
  );
}

function DownloadList({ downloads }: { downloads: Download[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const languages = uniq(downloads.map(({ module }) => module.targetLang)).sort();

  if (downloads.length === 0) {
    return (
      <StateView
        pose="neutral"
        badge={{ icon: downloadIcon, fill: 'peach' }}
        title={t('courses.downloads.empty.title')}
        message={t('courses.downloads.empty.message')}
        actions={
          <Button
            label={t('courses.downloads.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Learn' }, { pop: true })}
          />
        }
      />
    );
  }
  return (
    <>
      <SummaryCard />
      {languages.map((targetLang) => (
        <CourseDownloads
          key={targetLang}
          targetLang={targetLang}
          downloads={downloads.filter(({ module }) => module.targetLang === targetLang)}
        />
      ))}
    </>
  );
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const downloadsQuery = useDownloads();
  return (
    <Page gap="lg" header={<TitleHeader hasBackButton title={t('courses.downloads.title')} />}>
      {downloadsQuery.data ? (
        <DownloadList downloads={downloadsQuery.data} />
      ) : (
        <QueryFallback query={downloadsQuery} skeletonHeights={[112, 220]} />
      )}
    </Page>
  );
}
