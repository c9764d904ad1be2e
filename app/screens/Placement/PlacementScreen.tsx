import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '@/components/Headers';
import { QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';

import { PlacementHeader } from './PlacementHeader';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { SentenceStep } from './SentenceStep';
import { usePlacementAttempt } from './usePlacementAttempt';

export function PlacementScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, actions } = usePlacementAttempt();

  if (!query.data) {
    return (
      <Page header={<FlowHeader title={t('placement.title')} />}>
        <QueryFallback query={query} skeletonHeights={[200, 56, 56, 56, 56]} />
      </Page>
    );
  }

  const { step } = query.data;
  const header = <PlacementHeader attempt={query.data} />;
  switch (step.type) {
    case 'question':
      return <QuestionStep key={step.itemId} question={step} header={header} actions={actions} />;
    case 'sentence':
      return <SentenceStep sentence={step} header={header} actions={actions} />;
    case 'result':
      return <ResultStep result={step} />;
  }
}
