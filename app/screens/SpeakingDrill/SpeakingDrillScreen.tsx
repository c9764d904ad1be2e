import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowHeader } from '@/components/Headers';
import { MicrophoneDenied } from '@/components/speech/MicrophoneDenied';
import { OfflineShortcuts } from '@/components/states/OfflineShortcuts';
import { QueryFallback } from '@/components/states/QueryStates';
import { Page } from '@/design-system';
import { useMicrophonePermission } from '@/hooks/speech/useMicrophonePermission';
import type { ScreenProps } from '@/navigators/types';

import { DrillSummary } from './DrillSummary';
import { PhrasePage } from './PhrasePage';
import { useDrillSession } from './useDrillSession';

const SKELETON_HEIGHTS = [420, 68];

export function SpeakingDrillScreen({ navigation }: ScreenProps<'SpeakingDrill'>): ReactNode {
  const { t } = useTranslation();
  const { status: permission, requestPermission } = useMicrophonePermission();
  const session = useDrillSession();
  const { phrasesQuery, phraseIndex, bestAttempts } = session;
  const phrases = phrasesQuery.data;

  // Asking on entry keeps the system's dialog from interrupting the first press.
  useEffect(() => void requestPermission(), [requestPermission]);

  if (permission === 'denied' || !phrases) {
    return (
      <Page header={<FlowHeader title={t('drill.title')} />}>
        {permission === 'denied' ? (
          <MicrophoneDenied onDismiss={navigation.goBack} />
        ) : (
          <QueryFallback
            query={phrasesQuery}
            skeletonHeights={SKELETON_HEIGHTS}
            offlineContent={<OfflineShortcuts />}
          />
        )}
      </Page>
    );
  }

  const phrase = phrases[phraseIndex];
  if (!phrase) {
    return (
      <DrillSummary
        attempts={Object.values(bestAttempts)}
        phraseCount={phrases.length}
        onRestart={session.restartSession}
      />
    );
  }

  return (
    <PhrasePage
      key={phrase.text}
      number={phraseIndex + 1}
      total={phrases.length}
      phrase={phrase}
      onScore={session.recordAttempt}
      onNext={session.showNextPhrase}
    />
  );
}
