import checkmarkIcon from '@iconify-icons/fluent/checkmark-circle-24-filled';
import microphoneIcon from '@iconify-icons/fluent/mic-24-filled';
import { useNavigation } from '@react-navigation/native';
import { groupBy, partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScenarioRead } from '@/api/generated';
import { FeatureCard, FeatureCardIcon } from '@/components/FeatureCard';
import { getPicture } from '@/components/pictures';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { QueryFallback } from '@/components/states/QueryStates';
import { listRecords } from '@/database/records';
import { Badge, Column, IconTile, ListGroup, ListRow, spacing, Text } from '@/design-system';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';

import { getScenarioFill } from './Scene';
import { useScenarios } from './useScenarios';

function useIsCompleted({ id, targetLang }: ScenarioRead): boolean {
  const { data: activities = [] } = useLocalQuery(['scenarioActivities'], (connection) =>
    listRecords(connection, 'activity', "WHERE type = 'scenario'"),
  );
  return activities.some(
    (activity) => activity.subjectId === id && activity.targetLang === targetLang,
  );
}

function ScenarioCard({ scenario }: { scenario: ScenarioRead }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const navigation = useNavigation();
  const isCompleted = useIsCompleted(scenario);
  return (
    <FeatureCard
      width="full"
      fill={getScenarioFill(scenario)}
      label={t('common.courseSwitcher.level', { level: scenario.level })}
      title={localizeText(scenario.title)}
      artwork={getPicture(scenario.pictures[0])}
      onPress={() => navigation.navigate('Scenario', { scenarioId: scenario.id })}
    >
      {isCompleted ? (
        <Badge icon={checkmarkIcon} label={t('tutor.scenarios.completed')} />
      ) : (
        <FeatureCardIcon icon={microphoneIcon} />
      )}
    </FeatureCard>
  );
}

function ScenarioRow({ scenario }: { scenario: ScenarioRead }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useLocalization();
  const navigation = useNavigation();
  const isCompleted = useIsCompleted(scenario);
  const goalLabel = t(`languagePick.goals.${scenario.learningGoal}`);
  return (
    <ListRow
      title={localizeText(scenario.title)}
      subtitle={isCompleted ? `${goalLabel} · ${t('tutor.scenarios.completed')}` : goalLabel}
      leading={
        <IconTile
          size={52}
          icon={getPicture(scenario.pictures[0])}
          fill={getScenarioFill(scenario)}
        />
      }
      onPress={() => navigation.navigate('Scenario', { scenarioId: scenario.id })}
    />
  );
}

export function ScenarioList(): ReactNode {
  const { t } = useTranslation();
  const { goal } = useActiveEnrollment();
  const query = useScenarios();
  if (!query.data) return <QueryFallback query={query} offlineContent={<OfflineShortcuts />} />;

  const [recommendedScenarios, otherScenarios] = partition(
    query.data,
    ({ learningGoal }) => learningGoal === goal,
  );
  const scenariosByLevel = groupBy(otherScenarios, ({ level }) => level);
  return (
    <>
      <Column gap="xs">
        <Text
          role="heading"
          variant="label"
          color="secondary"
          style={{ paddingHorizontal: spacing.xxs }}
        >
          {t('tutor.scenarios.recommended')} · {t(`languagePick.goals.${goal}`)}
        </Text>
        {recommendedScenarios.map((scenario) => (
          <ScenarioCard key={scenario.id} scenario={scenario} />
        ))}
      </Column>
      {Object.entries(scenariosByLevel).map(([level, scenarios]) => (
        <ListGroup key={level} title={t('common.courseSwitcher.level', { level })}>
          {scenarios.map((scenario) => (
            <ScenarioRow key={scenario.id} scenario={scenario} />
          ))}
        </ListGroup>
      ))}
    </>
  );
}
