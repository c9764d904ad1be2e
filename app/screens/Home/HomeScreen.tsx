import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/states/QueryStates';
import { Entrance, Page } from '@/design-system';
import { useActivitySummary } from '@/hooks/useActivitySummary';

import { ContinueTile } from './ContinueTile';
import { DailyStats } from './DailyStats';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';
import { WordOfDayCard } from './WordOfDayCard';

export function HomeScreen(): ReactNode {
  const summaryQuery = useActivitySummary();
  const summary = summaryQuery.data;
  return (
    <Page hasTabBar header={<HomeHeader />}>
      {summary ? (
        <>
          <Entrance>
            <DailyStats summary={summary} />
          </Entrance>
          <Entrance index={1}>
            <ContinueTile />
          </Entrance>
          <Entrance index={2}>
            <WordOfDayCard today={summary.today} />
          </Entrance>
          <Entrance index={3}>
            <Shortcuts />
          </Entrance>
        </>
      ) : (
        <QueryFallback query={summaryQuery} skeletonHeights={[80, 168, 160, 168]} />
      )}
    </Page>
  );
}
