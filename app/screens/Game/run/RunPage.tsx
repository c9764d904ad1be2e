import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GameStateMessage } from '@/api/generated';
import { ExitConfirmation } from '@/components/ExitConfirmation';
import { BottomPanel, fills, radii } from '@/design-system';
import { useServices } from '@/services/context';

import { ListeningBar } from './ListeningBar';
import { PauseSheet } from './PauseSheet';
import { PromptActions } from './PromptActions';
import { CountdownPrompt, GuardianPrompt, WallPrompt } from './Prompts';
import { RunHeader } from './RunHeader';
import { ComboBadge, Countdown } from './SceneOverlays';
import type { Run } from './useGameRun';
import { usePause } from './usePause';
import { useRunAudio } from './useRunAudio';
import { Scene } from '../scene/Scene';

// Enough for a question with three long options at a large text size.
const MAX_PANEL_HEIGHT_FRACTION = 0.75;

const HAPTIC_PATTERNS = {
  broken: 'impact',
  brokenAfterStop: 'impact',
  correct: 'success',
  incorrect: 'failure',
  skipped: 'tap',
} as const;

function useOutcomeHaptics({ walls, questions, promptIndex }: GameStateMessage): void {
  const { haptics } = useServices();
  const outcome = [...walls, ...questions][promptIndex - 1]?.outcome;
  useEffect(() => {
    if (outcome) haptics.playPattern(HAPTIC_PATTERNS[outcome]);
  }, [haptics, outcome, promptIndex]);
}

interface RunPageProps {
  run: Run;
  promptIndex: number;
  onRestart: () => void;
}

export function RunPage({ run, promptIndex, onRestart }: RunPageProps): ReactNode {
  const { t } = useTranslation();
  const { state, interruption } = run;
  const { isPaused, pauseRun, resumeRun } = usePause(run);
  const audio = useRunAudio(run, promptIndex, isPaused);
  useOutcomeHaptics(state);

  const isCountdown = state.phase === 'countdown';
  const Prompt = promptIndex < state.walls.length ? WallPrompt : GuardianPrompt;
  const actions = (
    <PromptActions run={run} audio={audio} isAnswered={promptIndex !== state.promptIndex} />
  );

  return (
    <View style={styles.page}>
      <RunHeader run={run} onPause={pauseRun} />
      <View style={styles.scene}>
        <Scene state={state} isStopped={isPaused || interruption !== null} />
        {isCountdown ? <Countdown run={run} /> : <ComboBadge state={state} />}
      </View>
      <BottomPanel
        maxHeightFraction={MAX_PANEL_HEIGHT_FRACTION}
        footer={<ListeningBar audio={audio} isReconnecting={interruption !== null} />}
      >
        {isCountdown ? (
          <CountdownPrompt run={run} />
        ) : (
          <Prompt state={state} promptIndex={promptIndex} actions={actions} />
        )}
      </BottomPanel>
      <PauseSheet isOpen={isPaused} onClose={resumeRun} onRestart={onRestart} />
      <ExitConfirmation
        isEnabled={state.raceId !== null && state.phase !== 'finished'}
        title={t('game.leave.title')}
        message={t('game.leave.message')}
        confirmLabel={t('game.leave.confirm')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: fills.brand },
  // The ground continues behind the panel's rounded corners.
  scene: { flex: 1, marginBottom: -radii.panel },
});
