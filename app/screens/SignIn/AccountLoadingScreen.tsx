import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppErrorPage } from '@/components/states/AppErrorPage';
import { LoadingState } from '@/components/states/QueryStates';
import { StateView } from '@/components/states/StateView';
import { ProgressBar, spacing, StandalonePage } from '@/design-system';
import { requestSync, useSyncStore } from '@/stores/sync';

function PullProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      pose="running"
      title={t('auth.restoring.title')}
      message={t('auth.restoring.message')}
    >
      <ProgressBar
        label={t('common.progress')}
        fraction={fraction}
        height={10}
        style={{ margin: spacing.xxl }}
      />
    </StateView>
  );
}

/** Shown from sign-in until the first sync has loaded the account and its records. */
export function AccountLoadingScreen(): ReactNode {
  const error = useSyncStore((state) => state.error);
  const pullFraction = useSyncStore((state) => state.pullFraction);

  if (error) return <AppErrorPage error={error} onRetry={requestSync} />;
  return (
    <StandalonePage>
      {pullFraction === null ? (
        <LoadingState skeletonHeights={[56, 84, 190, 140, 150]} />
      ) : (
        <PullProgress fraction={pullFraction} />
      )}
    </StandalonePage>
  );
}
