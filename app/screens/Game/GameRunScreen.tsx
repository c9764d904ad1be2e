import { type ReactNode, useEffect } from 'react';

import { FlowHeader } from '@/components/Headers';
import { MicrophoneDenied } from '@/components/speech/MicrophoneDenied';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { LoadingState, QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
import { GAME_TITLE } from '@/domain/game';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';
import type { ScreenProps } from '@/navigators/types';

import { Lobby } from './run/Lobby';
import { RunPage } from './run/RunPage';
import { RunSummary } from './run/RunSummary';
import { useDisplayedPromptIndex } from './run/useDisplayedPromptIndex';
import { useGameRun } from './run/useGameRun';

const SKELETON_HEIGHTS = [56, 300, 140];

function GameRun({ navigation, route: { params } }: ScreenProps<'GameRun'>): ReactNode {
  const { run, failure, reconnect } = useGameRun(params);
  const promptIndex = useDisplayedPromptIndex(run?.state);
  const startRun = (changes?: Partial<typeof params>): void =>
    navigation.replace('GameRun', { ...params, ...changes });

  if (run?.state.result && promptIndex === run.state.promptIndex) {
    return <RunSummary run={run} result={run.state.result} onStartRun={startRun} />;
  }
  if (!run || failure) {
    // A run that has expired on the server cannot be resumed.
    const refetch = failure?.code === 'not_found' ? startRun : reconnect;
    return (
      <Page header={<FlowHeader title={GAME_TITLE} />}>
        <QueryFallback
          query={{ error: failure, refetch }}
          skeletonHeights={SKELETON_HEIGHTS}
          offlineContent={<OfflineShortcuts />}
        />
      </Page>
    );
  }
  if (run.state.phase === 'lobby') {
    return <Lobby run={run} onPlaySolo={() => startRun({ mode: 'solo' })} />;
  }
  return <RunPage run={run} promptIndex={promptIndex} onRestart={() => startRun()} />;
}

export function GameRunScreen(props: ScreenProps<'GameRun'>): ReactNode {
  const { status: permission, requestPermission } = useMicrophonePermission();

  // The run is joined afterwards, so that its clock does not run during the system's dialog.
  useEffect(() => void requestPermission(), [requestPermission]);

  if (permission === 'granted') return <GameRun {...props} />;
  return (
    <Page header={<FlowHeader title={GAME_TITLE} />}>
      {permission === 'denied' ? (
        <MicrophoneDenied onDismiss={props.navigation.goBack} />
      ) : (
        <LoadingState skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Page>
  );
}
