import type { TargetLanguage, WordScore } from '@/api/generated';
import { listScoredWords, stripOuterPunctuation } from '@/domain/pronunciation';
import { getWordId } from '@/domain/words';
import type { SqlConnection } from '@/services/sqlite';

import { saveRecord } from './records';

/** Replaces each word's score. A word that occurs twice keeps the lower one. */
export async function savePracticedWords(
  connection: SqlConnection,
  targetLang: TargetLanguage,
  wordScores: WordScore[],
): Promise<void> {
  const scoredWords = listScoredWords(wordScores).sort(
    (first, second) => second.score - first.score,
  );
  for (const { word: displayedWord, score } of scoredWords) {
    const word = stripOuterPunctuation(displayedWord);
    const id = getWordId(targetLang, word);
    await saveRecord(connection, { kind: 'practicedWord', id, targetLang, word, score });
  }
}
