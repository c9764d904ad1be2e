import { sortBy, uniqBy } from 'es-toolkit';

import {
  type ChatMessageRead,
  createTutorMessage,
  listTutorMessages,
  type TutorReplyRead,
} from '@/api/generated';

import type { Draft } from './draft';

interface Exchange {
  reply: TutorReplyRead;
  /** The end of the thread, including `reply`. */
  messages: ChatMessageRead[];
}

/** Returns one page in ascending position: the newest, or the one that precedes `before`. */
export async function fetchMessages(threadId: string, before?: number): Promise<ChatMessageRead[]> {
  const { data } = await listTutorMessages({ path: { threadId }, query: { before } });
  return sortBy(data.messages, ['position']);
}

/** Messages before a gap in the positions are dropped, so that paging back fills the gap. */
export function mergeMessages(
  existing: ChatMessageRead[],
  incoming: ChatMessageRead[],
): ChatMessageRead[] {
  const uniqueMessages = uniqBy([...incoming, ...existing], ({ position }) => position);
  const messages = sortBy(uniqueMessages, ['position']);
  const startIndex = messages.findLastIndex(
    ({ position }, index) => messages[index - 1]?.position !== position - 1,
  );
  return messages.slice(startIndex);
}

/** The API stores both messages of an exchange and returns only `reply`. */
function createLearnerMessage({ id, text }: Draft, reply: ChatMessageRead): ChatMessageRead {
  return {
    id,
    text: text.trim(),
    role: 'user',
    threadId: reply.threadId,
    position: reply.position - 1,
    createdAt: reply.createdAt,
    translation: null,
    note: null,
    correction: null,
    suggestions: [],
    audioUrl: null,
    slowAudioUrl: null,
  };
}

/** Sends `draft`. `knownPosition` is the position of the newest message that the caller has. */
export async function createExchange(
  threadId: string,
  draft: Draft,
  knownPosition: number,
): Promise<Exchange> {
  const { data: reply } = await createTutorMessage({ body: { ...draft, threadId } });
  const learnerMessage = createLearnerMessage(draft, reply);
  // A gap holds the messages of another device, or an exchange whose response was lost.
  const hasGap = learnerMessage.position > knownPosition + 1;
  return { reply, messages: hasGap ? await fetchMessages(threadId) : [learnerMessage, reply] };
}

export function findReply(messages: ChatMessageRead[], draft: Draft): ChatMessageRead | undefined {
  return messages.find((_, index) => messages[index - 1]?.id === draft.id);
}
