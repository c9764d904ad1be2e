import type { ReactNode } from 'react';

import { openCurrentTutorThread } from '@/api/generated';
import { fetchMessages } from '@/components/chat/messages';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { TutorChat } from './TutorChat';
import { TutorHeader } from './TutorHeader';
import { useStoredDraft } from './useStoredDraft';
import { useTutorUsage } from './useTutorUsage';

const SKELETON_HEIGHTS = [72, 48, 96, 48];

function EnrollmentTutor({ enrollmentId }: { enrollmentId: string }): ReactNode {
  const isShortWindow = useIsShortWindow();
  const usage = useTutorUsage();
  const draftState = useStoredDraft(enrollmentId);
  const threadQuery = useCachedQuery(`tutorThread:${enrollmentId}`, async (signal) => {
    const { data: thread } = await openCurrentTutorThread({ body: { enrollmentId }, signal });
    return { thread, latestMessages: await fetchMessages(thread.id) };
  });
  const { data } = threadQuery;

  return (
    <Page hasTabBar gap="xs" isScrollable={!data} header={<TutorHeader usage={usage} />}>
      {data ? (
        <TutorChat
          key={data.thread.id}
          usage={usage}
          refreshThread={threadQuery.refetch}
          {...data}
          {...draftState}
        />
      ) : (
        <QueryFallback
          query={threadQuery}
          skeletonHeights={SKELETON_HEIGHTS}
          offlineContent={!isShortWindow && <OfflineShortcuts />}
        />
      )}
    </Page>
  );
}

export function TutorScreen(): ReactNode {
  const { id } = useActiveEnrollment();
  return <EnrollmentTutor key={id} enrollmentId={id} />;
}
