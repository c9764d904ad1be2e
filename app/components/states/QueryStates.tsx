import retryIcon from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import wifiOffIcon from '@iconify-icons/fluent/wifi-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { Button, Column, Skeleton } from '@/design-system';
import type { QueryState } from '@/hooks/useCachedQuery';
import { getErrorMessage } from '@/i18n/errorMessages';

import { StateView } from './StateView';

const DEFAULT_SKELETON_HEIGHTS = [160, 88, 88, 88];

interface LoadingStateProps {
  /** The heights of the blocks that the loaded screen will show. */
  skeletonHeights?: number[];
}

export function LoadingState({
  skeletonHeights = DEFAULT_SKELETON_HEIGHTS,
}: LoadingStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  /** Shown below "Needs internet", usually `OfflineShortcuts`. */
  offlineContent?: ReactNode;
}

export function ErrorState({ error, onRetry, offlineContent }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const retryButton = (
    <Button icon={retryIcon} label={t('common.tryAgain')} onPress={() => onRetry()} />
  );

  if (getErrorCode(error) !== 'offline') {
    return (
      <StateView
        pose="concerned"
        title={t('common.failure.title')}
        message={getErrorMessage(error)}
        actions={retryButton}
      />
    );
  }
  return (
    <StateView
      pose="concerned"
      badge={{ icon: wifiOffIcon, fill: 'lemon' }}
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      actions={retryButton}
    >
      {offlineContent}
    </StateView>
  );
}

interface QueryFallbackProps extends LoadingStateProps, Pick<ErrorStateProps, 'offlineContent'> {
  query: Omit<QueryState<unknown>, 'data'>;
}

/** What a Page shows while `query` has no data: a skeleton, or its error with a retry. */
export function QueryFallback({
  query,
  skeletonHeights,
  offlineContent,
}: QueryFallbackProps): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} offlineContent={offlineContent} />
  ) : (
    <LoadingState skeletonHeights={skeletonHeights} />
  );
}
