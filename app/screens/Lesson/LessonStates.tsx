import lockIcon from '@iconify-icons/fluent/lock-closed-24-filled';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '@/components/Headers';
import { OfflineShortcuts } from '@/components/OfflineShortcuts';
import { QueryFallback } from '@/components/QueryStates';
import { StateView } from '@/components/StateView';
import { Button, Page } from '@/design-system';
import type { QueryState } from '@/hooks/useCachedQuery';
import type { Destination } from '@/navigators/types';

export function LessonFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page header={<FlowHeader title={t('lesson.title')} />}>
      <QueryFallback query={query} offlineContent={<OfflineShortcuts />} />
    </Page>
  );
}

export function LockedLesson({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const destination: Destination = { name: 'Lesson', params: { lessonId } };
  return (
    <Page header={<FlowHeader title={t('lesson.title')} />}>
      <StateView
        pose="neutral"
        badge={{ icon: lockIcon, fill: 'lemon' }}
        title={t('lesson.locked.title')}
        message={t('lesson.locked.message')}
        actions={
          <Button
            label={t('lesson.locked.action')}
            onPress={() => navigation.dispatch(StackActions.replace('Paywall', { destination }))}
          />
        }
      />
    </Page>
  );
}
