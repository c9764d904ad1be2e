import { randomUUID } from 'node:crypto';

import type { ActivityRecord, CardRecord, SyncPage } from '@/api/generated';
import { getWordId } from '@/domain/words';

import { buildCardContent } from './builders';

const PAST_TIME = '2026-01-01T00:00:00.000Z';

/** A card that is due and has never been reviewed. */
export function buildCard(overrides: Partial<CardRecord> = {}): CardRecord {
  const content = buildCardContent(overrides);
  return {
    kind: 'card',
    id: getWordId(content.targetLang, content.word),
    exampleTranslation: {},
    partOfSpeech: null,
    gender: null,
    picture: null,
    ease: 2.5,
    intervalDays: 0,
    reps: 0,
    lapses: 0,
    dueAt: PAST_TIME,
    updatedAt: PAST_TIME,
    ...content,
  };
}

export function buildActivity(overrides: Partial<ActivityRecord> = {}): ActivityRecord {
  return {
    kind: 'activity',
    id: randomUUID(),
    type: 'lesson',
    targetLang: 'es',
    subjectId: null,
    xp: 20,
    localDate: '2026-01-01',
    updatedAt: PAST_TIME,
    ...overrides,
  };
}

/** The default is the last page of an account without records. */
export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  const { cursor = 0 } = overrides;
  return { cursor, latestCursor: cursor, records: [], hasMore: false, ...overrides };
}
