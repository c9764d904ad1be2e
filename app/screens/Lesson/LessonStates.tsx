import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '@/components/Headers';
import { LockedState } from '@/components/states/LockedState';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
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
      <LockedState
        pose="neutral"
        title={t('lesson.locked.title')}
        message={t('lesson.locked.message')}
        onUnlock={() => navigation.dispatch(StackActions.replace('Paywall', { destination }))}
      />
    </Page>
  );
}
