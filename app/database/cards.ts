import { pick } from 'es-toolkit';

import type { CardRecord, TargetLanguage, VocabularyEntry } from '@/api/generated';
import { getWordId } from '@/domain/words';
import type { SqlConnection } from '@/services/sqlite';

import { insertRecord } from './records';

const INITIAL_EASE = 2.5;

export type CardContent = Pick<CardRecord, 'targetLang' | 'word' | 'translation' | 'example'> &
  Partial<Pick<CardRecord, 'exampleTranslation' | 'partOfSpeech' | 'gender' | 'picture'>>;

export function createCardContent(targetLang: TargetLanguage, entry: VocabularyEntry): CardContent {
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

export async function countDueCards(
  connection: SqlConnection,
  targetLang: TargetLanguage,
  time: Date,
): Promise<number> {
  const row = await connection.getFirstAsync<{ count: number }>(
    'SELECT count(*) AS count FROM cards WHERE target_lang = ? AND due_at_seconds <= ?',
    [targetLang, time.getTime() / 1000],
  );
  return row?.count ?? 0;
}
