import { randomUUID } from 'expo-crypto';

import type { TutorMessageCreate } from '@/api/generated';

/** The learner's next message. Its `id` lasts until the text changes, so a retry is idempotent. */
export type Draft = Required<Omit<TutorMessageCreate, 'threadId'>>;

export interface DraftState {
  draft: Draft;
  setDraft: (draft: Draft) => void;
}

export const EMPTY_DRAFT: Draft = { id: '', text: '', isSpoken: false };

export function createDraft(text: string, { isSpoken = false } = {}): Draft {
  return { id: randomUUID(), text, isSpoken };
}
