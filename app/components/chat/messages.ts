import { sortBy, uniqBy } from 'es-toolkit';

import { type ChatMessageRead, listTutorMessages } from '@/api/generated';

import type { Draft } from './draft';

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
export function createLearnerMessage({ id, text }: Draft, reply: ChatMessageRead): ChatMessageRead {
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
