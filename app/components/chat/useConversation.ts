import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ChatMessageRead, TutorReplyRead } from '@/api/generated';
import { usePlayback } from '@/hooks/speech/usePlayback';

import { type Draft, type DraftState, EMPTY_DRAFT } from './draft';
import { createExchange, mergeMessages } from './messages';

interface ConversationOptions extends DraftState {
  threadId: string;
  /** The newest page. A refreshed page is merged into the messages that are already shown. */
  latestMessages: ChatMessageRead[];
  onReply: (reply: TutorReplyRead) => void;
  onError?: (error: Error) => void;
}

export interface Conversation extends DraftState {
  /** In ascending position. */
  messages: ChatMessageRead[];
  /** The message that awaits its reply. */
  pendingDraft: Draft | null;
  /** Why `draft` was not delivered. */
  sendError: Error | null;
  isSpeaking: boolean;
  sendDraft: (draft: Draft) => void;
  addMessages: (messages: ChatMessageRead[]) => void;
  speakMessage: (message: ChatMessageRead) => void;
}

export function useConversation(options: ConversationOptions): Conversation {
  const { threadId, latestMessages, draft, setDraft, onReply, onError } = options;
  const navigation = useNavigation();
  const playback = usePlayback();
  const [messages, setMessages] = useState(latestMessages);
  const [mergedPage, setMergedPage] = useState(latestMessages);
  if (latestMessages !== mergedPage) {
    setMergedPage(latestMessages);
    addMessages(latestMessages);
  }

  function addMessages(incoming: ChatMessageRead[]): void {
    setMessages((existing) => mergeMessages(existing, incoming));
  }

  function speakMessage({ audioUrl }: ChatMessageRead): void {
    if (!audioUrl || !navigation.isFocused()) return;
    void playback.playAudio({ audioUrl }, { isAutomatic: true });
  }

  const exchange = useMutation({
    mutationFn: (sentDraft: Draft) =>
      createExchange(threadId, sentDraft, messages.at(-1)?.position ?? 0),
    onSuccess({ reply, messages: newMessages }) {
      addMessages(newMessages);
      setDraft(EMPTY_DRAFT);
      onReply(reply);
    },
    onError,
  });

  return {
    messages,
    draft,
    pendingDraft: exchange.isPending ? exchange.variables : null,
    sendError: exchange.variables?.id === draft.id ? exchange.error : null,
    isSpeaking: playback.status === 'playing',
    setDraft,
    addMessages,
    speakMessage,
    sendDraft(sentDraft) {
      // The text stays in the draft until the reply arrives, so that a failure loses nothing.
      setDraft(sentDraft);
      exchange.mutate(sentDraft, { onSuccess: ({ reply }) => speakMessage(reply) });
    },
  };
}
