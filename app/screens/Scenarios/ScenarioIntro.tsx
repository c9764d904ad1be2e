import lightbulbIcon from '@iconify-icons/fluent/lightbulb-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScenarioRead } from '@/api/generated';
import { Button, HeroPage, IconTile, Row, Text } from '@/design-system';
import { useLocalization } from '@/hooks/useLocalization';

import { GoalList } from './GoalList';
import { ScenarioHeader } from './ScenarioHeader';
import { Scene } from './Scene';

const ADVICE = [
  { icon: microphoneIcon, fill: 'mint', textKey: 'tutor.scenario.speakAdvice' },
  { icon: lightbulbIcon, fill: 'lemon', textKey: 'tutor.scenario.hintAdvice' },
] as const;

interface ScenarioIntroProps {
  scenario: ScenarioRead;
  isStarting: boolean;
  onStart: () => void;
}

export function ScenarioIntro({ scenario, isStarting, onStart }: ScenarioIntroProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  return (
    <HeroPage
      header={<ScenarioHeader scenario={scenario} />}
      hero={<Scene scenario={scenario} pose="neutral" />}
      footer={
        <Button
          icon={microphoneIcon}
          label={t('tutor.scenario.start')}
          isLoading={isStarting}
          onPress={onStart}
        />
      }
    >
      <Text variant="cardTitle" weight="semibold">
        {localizeText(scenario.description)}
      </Text>
      <GoalList goals={scenario.goals} completedGoalIds={[]} />
      {ADVICE.map(({ icon, fill, textKey }) => (
        <Row key={textKey} gap="sm">
          <IconTile icon={icon} fill={fill} />
          <Text variant="bodySmall" color="secondary">
            {t(textKey)}
          </Text>
        </Row>
      ))}
    </HeroPage>
  );
}
