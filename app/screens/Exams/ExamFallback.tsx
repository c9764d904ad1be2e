import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { TitleHeader } from '@/components/Headers';
import { LockedState } from '@/components/states/LockedState';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
import type { QueryState } from '@/hooks/useCachedQuery';

/** The loading, offline, error or locked state of an exam screen. */
export function ExamFallback({ query }: { query: Omit<QueryState<unknown>, 'data'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPaywall(): void {
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Paywall', { destination: { name: 'ExamPrep' } });
  }

  return (
    <Page header={<TitleHeader hasBackButton title={t('practice.exams.title')} />}>
      {getErrorCode(query.error) === 'premium_required' ? (
        <LockedState
          pose="neutral"
          title={t('exams.locked.title')}
          message={t('exams.locked.message')}
          onUnlock={openPaywall}
        />
      ) : (
        <QueryFallback query={query} offlineContent={<OfflineShortcuts />} />
      )}
    </Page>
  );
}
