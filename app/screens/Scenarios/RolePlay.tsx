import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ChatMessageRead, ScenarioRead } from '@/api/generated';
import { Composer } from '@/components/chat/Composer';
import { createDraft, EMPTY_DRAFT } from '@/components/chat/draft';
import { MessageList } from '@/components/chat/MessageList';
import { Suggestions } from '@/components/chat/Suggestions';
import { type Conversation, useConversation } from '@/components/chat/useConversation';
import { ExitConfirmation } from '@/components/ExitConfirmation';
import type { MascotPose } from '@/components/Mascot';
import { recordActivity } from '@/database/activities';
import { Button } from '@/design-system';
import { useAutoPlay } from '@/hooks/speech/useAutoPlay';
import { useLiveTranscript } from '@/hooks/speech/useLiveTranscript';
import type { Recorder } from '@/hooks/speech/useRecorder';
import { useLocalMutation } from '@/hooks/useDatabase';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useServices } from '@/services/context';

import { GoalList, listOpenGoals } from './GoalList';
import { HintButton } from './HintButton';
import { ScenarioHeader } from './ScenarioHeader';
import { ScenarioSummary } from './ScenarioSummary';
import { Scene } from './Scene';
import { ScenePage } from './ScenePage';

function getMascotPose(
  { pendingDraft, isSpeaking }: Conversation,
  { status }: Recorder,
): MascotPose {
  if (pendingDraft || status === 'processing') return 'thinking';
  if (status !== 'idle') return 'listening';
  return isSpeaking ? 'speaking' : 'neutral';
}

interface RolePlayProps {
  scenario: ScenarioRead;
  threadId: string;
  latestMessages: ChatMessageRead[];
  onRestart: () => void;
}

export function RolePlay({
  scenario,
  threadId,
  latestMessages,
  onRestart,
}: RolePlayProps): ReactNode {
  const { id: subjectId, targetLang, goals, expectedPhrases } = scenario;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [completedGoalIds, setCompletedGoalIds] = useState<string[]>([]);
  // Suggestions give the answer away, so they only follow a message that completed no goal.
  const [hasSuggestions, setHasSuggestions] = useState(false);
  const [isGoalListCollapsed, setIsGoalListCollapsed] = useState(isShortWindow);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);

  const { mutate: recordCompletion } = useLocalMutation((connection) =>
    recordActivity(connection, { id: threadId, type: 'scenario', targetLang, subjectId }),
  );
  const conversation = useConversation({
    threadId,
    latestMessages,
    draft,
    setDraft,
    onReply(reply) {
      const hasNewGoal = reply.completedGoalIds.length > completedGoalIds.length;
      if (hasNewGoal) haptics.playPattern('success');
      if (reply.isScenarioComplete) recordCompletion();
      setHasSuggestions(!hasNewGoal);
      setCompletedGoalIds(reply.completedGoalIds);
    },
  });
  const transcription = useLiveTranscript({
    expectedPhrases,
    onTranscript: (text) => conversation.sendDraft(createDraft(text, { isSpoken: true })),
  });
  useAutoPlay(true, () => latestMessages[0] && conversation.speakMessage(latestMessages[0]));

  if (isSummaryOpen) {
    return (
      <ScenarioSummary
        scenario={scenario}
        completedGoalIds={completedGoalIds}
        corrections={conversation.messages.flatMap(({ correction }) => correction ?? [])}
        onRestart={onRestart}
      />
    );
  }

  const [nextGoal] = listOpenGoals(goals, completedGoalIds);
  const pose = nextGoal ? getMascotPose(conversation, transcription.recorder) : 'celebrating';
  return (
    <ScenePage
      header={
        <ScenarioHeader scenario={scenario} trailing={nextGoal && <HintButton goal={nextGoal} />} />
      }
      scene={
        !isKeyboardVisible && <Scene scenario={scenario} pose={pose} isCompact={isShortWindow} />
      }
    >
      <GoalList
        goals={goals}
        completedGoalIds={completedGoalIds}
        isCollapsed={isGoalListCollapsed || isKeyboardVisible}
        onToggle={
          isKeyboardVisible ? undefined : () => setIsGoalListCollapsed(!isGoalListCollapsed)
        }
      />
      <MessageList
        conversation={conversation}
        footer={hasSuggestions && <Suggestions conversation={conversation} />}
      />
      {nextGoal ? (
        <Composer
          conversation={conversation}
          transcription={transcription}
          placeholder={t('tutor.scenario.placeholder')}
          recordingHint={t('tutor.input.releaseToSend')}
        />
      ) : (
        <Button
          variant="success"
          label={t('tutor.scenario.showSummary')}
          onPress={() => setIsSummaryOpen(true)}
        />
      )}
      <ExitConfirmation
        isEnabled={nextGoal !== undefined && (completedGoalIds.length > 0 || draft.text !== '')}
        title={t('tutor.scenario.exit.title')}
        message={t('tutor.scenario.exit.message')}
        confirmLabel={t('tutor.scenario.exit.confirm')}
      />
    </ScenePage>
  );
}
