import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { createTutorThread } from '@/api/generated';
import { fetchMessages } from '@/components/chat/messages';
import { FlowHeader } from '@/components/Headers';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { ErrorState, QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';
import { useActiveEnrollment } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigators/types';

import { RolePlay } from './RolePlay';
import { ScenarioHeader } from './ScenarioHeader';
import { ScenarioIntro } from './ScenarioIntro';
import { useScenarios } from './useScenarios';

export function ScenarioScreen({ route }: ScreenProps<'Scenario'>): ReactNode {
  const { scenarioId } = route.params;
  const { t } = useTranslation();
  const enrollmentId = useActiveEnrollment().id;
  const { requestPermission } = useMicrophonePermission();
  const { data: scenarios, error, refetch } = useScenarios();
  const scenario = scenarios?.find(({ id }) => id === scenarioId);
  const creation = useMutation({
    async mutationFn() {
      // Asking now keeps the system's dialog from interrupting the first answer.
      await requestPermission();
      const { data: thread } = await createTutorThread({ body: { enrollmentId, scenarioId } });
      return { threadId: thread.id, latestMessages: await fetchMessages(thread.id) };
    },
  });

  if (!scenario) {
    return (
      <Page header={<FlowHeader title={t('practice.scenarios.label')} />}>
        <QueryFallback query={{ error: scenarios ? new ApiError('not_found') : error, refetch }} />
      </Page>
    );
  }
  if (creation.error) {
    return (
      <Page header={<ScenarioHeader scenario={scenario} />}>
        <ErrorState
          error={creation.error}
          onRetry={creation.mutate}
          offlineContent={<OfflineShortcuts />}
        />
      </Page>
    );
  }
  return creation.data ? (
    <RolePlay scenario={scenario} onRestart={creation.reset} {...creation.data} />
  ) : (
    <ScenarioIntro
      scenario={scenario}
      isStarting={creation.isPending}
      onStart={() => creation.mutate()}
    />
  );
}
