import wifiOffIcon from '@iconify-icons/fluent/wifi-off-24-filled';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatMessageRead, ChatThreadRead, TutorUsageRead } from '@/api/generated';
import { Composer } from '@/components/chat/Composer';
import { createDraft, type DraftState } from '@/components/chat/draft';
import { MessageList } from '@/components/chat/MessageList';
import { fetchMessages } from '@/components/chat/messages';
import { Suggestions } from '@/components/chat/Suggestions';
import { SectionFallback } from '@/components/states/SectionFallback';
import { Badge } from '@/design-system';
import { useLiveTranscript } from '@/hooks/speech/useLiveTranscript';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DailyLimitCard, LockedInput } from './DailyLimit';
import { QuickActions } from './QuickActions';
import { ThreadIntro } from './ThreadIntro';
import { useTutorConversation } from './useTutorConversation';

interface TutorChatProps extends DraftState {
  thread: ChatThreadRead;
  latestMessages: ChatMessageRead[];
  usage: TutorUsageRead | undefined;
  /** Fetches the thread again, which also updates its offline copy. */
  refreshThread: () => unknown;
}

export function TutorChat({ thread, usage, refreshThread, ...options }: TutorChatProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const conversation = useTutorConversation({ ...options, threadId: thread.id, refreshThread });
  const { messages } = conversation;
  const transcription = useLiveTranscript({
    expectedPhrases: messages.at(-1)?.suggestions.map(({ text }) => text),
    onTranscript: (text) => conversation.setDraft(createDraft(text, { isSpoken: true })),
  });

  const oldestPosition = messages[0]?.position ?? 0;
  const olderPage = useMutation({
    mutationFn: () => fetchMessages(thread.id, oldestPosition),
    onSuccess: conversation.addMessages,
  });

  function loadOlderPage(): void {
    if (oldestPosition > 0 && !olderPage.isPending) olderPage.mutate();
  }

  const olderPageFallback = (
    <SectionFallback
      title={t('tutor.olderMessages')}
      query={{ error: olderPage.error, refetch: loadOlderPage }}
      skeletonHeight={48}
    />
  );
  const isLimitReached = usage?.remainingCount === 0;
  return (
    <>
      <MessageList
        conversation={conversation}
        header={oldestPosition > 0 ? olderPageFallback : <ThreadIntro />}
        footer={
          isLimitReached ? (
            <DailyLimitCard usage={usage} />
          ) : (
            <Suggestions conversation={conversation} />
          )
        }
        onStartReached={loadOlderPage}
      />
      {isOnline && transcription.recorder.status === 'idle' && (
        <QuickActions
          thread={thread}
          conversation={conversation}
          isLimitReached={isLimitReached}
          refreshThread={refreshThread}
        />
      )}
      {!isOnline && !conversation.sendError && (
        <Badge
          tone="warning"
          icon={wifiOffIcon}
          label={t('common.offline.title')}
          style={{ alignSelf: 'center' }}
        />
      )}
      {isLimitReached ? (
        <LockedInput usage={usage} />
      ) : (
        <Composer
          conversation={conversation}
          transcription={transcription}
          placeholder={t('tutor.input.placeholder')}
          recordingHint={t('tutor.input.releaseToReview')}
        />
      )}
    </>
  );
}
