import { useEffect, useEffectEvent } from 'react';

import type { ChatMessageRead } from '@/api/generated';
import { type DraftState, EMPTY_DRAFT } from '@/components/chat/draft';
import { findReply } from '@/components/chat/messages';
import { type Conversation, useConversation } from '@/components/chat/useConversation';
import { recordActivity } from '@/database/activities';
import { useActiveEnrollment } from '@/hooks/useAccount';
import { useLocalMutation } from '@/hooks/useDatabase';

import { refreshTutorUsage, storeTutorUsage } from './useTutorUsage';

interface TutorConversationOptions extends DraftState {
  threadId: string;
  latestMessages: ChatMessageRead[];
  refreshThread: () => unknown;
}

/** A conversation whose exchanges earn XP and count toward the daily limit. */
export function useTutorConversation({
  refreshThread,
  ...options
}: TutorConversationOptions): Conversation {
  const { targetLang } = useActiveEnrollment();
  const { mutate: recordExchange } = useLocalMutation((connection, replyId: string) =>
    recordActivity(connection, { id: replyId, type: 'tutorExchange', targetLang }),
  );
  const conversation = useConversation({
    ...options,
    onReply(reply) {
      recordExchange(reply.id);
      storeTutorUsage(reply.usage);
      refreshThread();
    },
    onError() {
      // Another device may have used the remaining messages.
      refreshTutorUsage();
      refreshThread();
    },
  });

  // The thread holds a reply to the draft when the server stored it and the response was lost.
  const recoveredReplyId = findReply(conversation.messages, conversation.draft)?.id;
  const completeExchange = useEffectEvent((replyId: string) => {
    recordExchange(replyId);
    conversation.setDraft(EMPTY_DRAFT);
    refreshTutorUsage();
  });
  useEffect(() => {
    if (recoveredReplyId) completeExchange(recoveredReplyId);
  }, [recoveredReplyId]);

  return conversation;
}
