import { secondsInDay } from 'date-fns/constants';
import { invariant, pick } from 'es-toolkit';

import type { CardRecord, TargetLanguage, VocabularyEntry } from '@/api/generated';
import { MIN_PASSING_SCORE } from '@/domain/pronunciation';
import { getWordId } from '@/domain/words';
import type { SqlConnection } from '@/services/sqlite';

import { insertRecord, listRecords } from './records';

const INITIAL_EASE = 2.5;
const MAX_SESSION_CARD_COUNT = 30;
const MAX_SAMPLE_CARD_COUNT = 1000;

export type CardContent = Pick<CardRecord, 'targetLang' | 'word' | 'translation' | 'example'> &
  Partial<Pick<CardRecord, 'exampleTranslation' | 'partOfSpeech' | 'gender' | 'picture'>>;

export function createCardContent(
  targetLang: TargetLanguage,
  entry: Omit<VocabularyEntry, 'forms'>,
): CardContent {
  return {
    ...pick(entry, ['word', 'translation', 'partOfSpeech', 'gender', 'picture']),
    targetLang,
    example: entry.example.text,
    exampleTranslation: entry.example.translation,
  };
}

/** Returns false, and changes nothing, when the word already has a card. */
export async function createCard(
  connection: SqlConnection,
  content: CardContent,
  dueAt: Date,
): Promise<boolean> {
  const { exampleTranslation = {}, partOfSpeech = null, gender = null, picture = null } = content;
  return insertRecord(connection, {
    ...content,
    kind: 'card',
    id: getWordId(content.targetLang, content.word),
    exampleTranslation,
    partOfSpeech,
    gender,
    picture,
    ease: INITIAL_EASE,
    intervalDays: 0,
    reps: 0,
    lapses: 0,
    dueAt: dueAt.toISOString(),
    // The earliest possible time loses against any version of this card on another device.
    updatedAt: new Date(0).toISOString(),
  });
}

/** Returns the cards of one review session: earliest due first, and then most lapses. */
export function listDueCards(
  connection: SqlConnection,
  targetLang: TargetLanguage,
  time: Date,
): Promise<CardRecord[]> {
  return listRecords(
    connection,
    'card',
    'WHERE target_lang = ? AND due_at_seconds <= ? ORDER BY due_at_seconds, lapses DESC LIMIT ?',
    [targetLang, time.getTime() / 1000, MAX_SESSION_CARD_COUNT],
  );
}

/**
 * Returns the cards that a quiz draws from: all course words, which have a part of speech, or in a
 * large deck a random sample that prefers lapsed cards, and the cards of mispronounced words.
 */
export function sampleQuizCards(
  connection: SqlConnection,
  targetLang: TargetLanguage,
): Promise<CardRecord[]> {
  return listRecords(
    connection,
    'card',
    `WHERE rowid IN (
       SELECT rowid FROM cards WHERE target_lang = ? AND record ->> 'partOfSpeech' IS NOT NULL
       ORDER BY lapses > 0 DESC, random() LIMIT ?
     ) OR id IN (SELECT id FROM practiced_words WHERE target_lang = ? AND score < ?)`,
    [targetLang, MAX_SAMPLE_CARD_COUNT, targetLang, MIN_PASSING_SCORE],
  );
}

export interface DeckSummary {
  cardCount: number;
  dueCount: number;
  /** Includes the cards that are already due. */
  dueWithinDayCount: number;
  /** Null when there are no cards. */
  firstDueAtSeconds: number | null;
}

export async function getDeckSummary(
  connection: SqlConnection,
  targetLang: TargetLanguage,
  time: Date,
): Promise<DeckSummary> {
  const timeSeconds = time.getTime() / 1000;
  const summary = await connection.getFirstAsync<DeckSummary>(
    `SELECT count(*) AS cardCount,
       count(*) FILTER (WHERE due_at_seconds <= ?) AS dueCount,
       count(*) FILTER (WHERE due_at_seconds <= ?) AS dueWithinDayCount,
       min(due_at_seconds) AS firstDueAtSeconds
     FROM cards WHERE target_lang = ?`,
    [timeSeconds, timeSeconds + secondsInDay, targetLang],
  );
  invariant(summary, 'an aggregate query returns one row');
  return summary;
}
