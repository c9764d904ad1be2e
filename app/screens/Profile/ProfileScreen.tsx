import type { ReactNode } from 'react';

import { PlanRow } from '@/components/PlanRow';
import { QueryFallback } from '@/components/states/QueryStates';
import { Entrance, ListGroup, Page } from '@/design-system';
import { useActivitySummary } from '@/hooks/useActivitySummary';

import { AchievementsCard } from './AchievementsCard';
import { LevelCompletionCard } from './LevelCompletionCard';
import { ProfileHeader } from './ProfileHeader';
import { WeeklyXpCard } from './WeeklyXpCard';

export function ProfileScreen(): ReactNode {
  const summaryQuery = useActivitySummary();
  const summary = summaryQuery.data;
  return (
    <Page hasTabBar header={<ProfileHeader summary={summary} />}>
      {summary ? (
        <>
          <Entrance>
            <WeeklyXpCard summary={summary} />
          </Entrance>
          <Entrance index={1}>
            <LevelCompletionCard />
          </Entrance>
          <Entrance index={2}>
            <AchievementsCard summary={summary} />
          </Entrance>
          <Entrance index={3}>
            <ListGroup>
              <PlanRow />
            </ListGroup>
          </Entrance>
        </>
      ) : (
        <QueryFallback query={summaryQuery} skeletonHeights={[260, 132, 170]} />
      )}
    </Page>
  );
}
