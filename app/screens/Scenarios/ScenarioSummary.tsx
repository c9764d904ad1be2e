import pencilPicture from '@iconify-icons/fluent-emoji-flat/pencil';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Correction, ScenarioRead } from '@/api/generated';
import { CorrectionCard } from '@/components/chat/CorrectionCard';
import { CelebrationPage } from '@/components/progress/CelebrationPage';
import { StatTile, XpTile } from '@/components/progress/StatTiles';
import { Button, Row } from '@/design-system';
import { BASE_XP } from '@/domain/activities';
import { useLocalization } from '@/hooks/useLocalization';

import { GoalList } from './GoalList';

interface ScenarioSummaryProps {
  scenario: ScenarioRead;
  completedGoalIds: string[];
  corrections: Correction[];
  onRestart: () => void;
}

export function ScenarioSummary({
  scenario,
  completedGoalIds,
  corrections,
  onRestart,
}: ScenarioSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const navigation = useNavigation();
  const footer = (
    <Row gap="xs">
      <Button variant="secondary" label={t('tutor.scenario.summary.restart')} onPress={onRestart} />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} style={{ flex: 1 }} />
    </Row>
  );

  return (
    <CelebrationPage
      title={t('tutor.scenario.summary.title')}
      subtitle={localizeText(scenario.title)}
      footer={footer}
    >
      <Row gap="xs" align="stretch">
        <XpTile xp={BASE_XP.scenario} />
        <StatTile
          value={`${completedGoalIds.length}/${scenario.goals.length}`}
          label={t('tutor.scenario.summary.goals')}
        />
        <StatTile
          picture={pencilPicture}
          value={corrections.length}
          label={t('tutor.scenario.summary.corrections', { count: corrections.length })}
        />
      </Row>
      {corrections.map((correction, index) => (
        <CorrectionCard key={index} correction={correction} />
      ))}
      <GoalList goals={scenario.goals} completedGoalIds={completedGoalIds} />
    </CelebrationPage>
  );
}
