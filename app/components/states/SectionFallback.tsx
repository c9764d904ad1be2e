import retryIcon from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, ListRow } from '@/design-system';
import type { QueryState } from '@/hooks/useCachedQuery';
import { getErrorMessage } from '@/i18n/errorMessages';

import { LoadingState } from './QueryStates';

interface SectionFallbackProps {
  title: string;
  query: Omit<QueryState<unknown>, 'data'>;
  skeletonHeight: number;
}

/** Replaces one card of a screen while `query` has no data, so that the other cards stay usable. */
export function SectionFallback({ title, query, skeletonHeight }: SectionFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <LoadingState skeletonHeights={[skeletonHeight]} />;
  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={getErrorMessage(query.error)}
        trailing={
          <IconButton
            icon={retryIcon}
            label={`${title}: ${t('common.tryAgain')}`}
            onPress={() => query.refetch()}
          />
        }
      />
    </ListGroup>
  );
}
