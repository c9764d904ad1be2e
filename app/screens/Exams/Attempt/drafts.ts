import { range } from 'es-toolkit';

import type { ExamAnswer, ExamStageReceipt } from '@/api/generated';
import { getDocument, saveDocument } from '@/database/documents';
import type { LocalDatabase } from '@/database/LocalDatabase';
import type { Samples } from '@/domain/audio';

// Below the engines' limits on the number of function arguments.
const ENCODING_CHUNK_BYTES = 8192;

/** The device's copy of the work in an attempt's current stage. */
export interface StageDraft {
  stageId: string;
  answers?: ExamAnswer[];
  recordingBase64?: string;
}

function getDraftKey(attemptId: string): string {
  return `examDraft/${attemptId}`;
}

export async function loadDraft(
  database: LocalDatabase,
  attemptId: string,
  stageId: string,
): Promise<StageDraft> {
  const draft = await database.read((connection) =>
    getDocument<StageDraft>(connection, getDraftKey(attemptId)),
  );
  return draft?.stageId === stageId ? draft : { stageId };
}

export function saveDraft(
  database: LocalDatabase,
  attemptId: string,
  draft: StageDraft | null,
): Promise<void> {
  // Notifying the listeners would rerun every local query on each keystroke.
  return database.write((connection) => saveDocument(connection, getDraftKey(attemptId), draft), {
    isSilent: true,
  });
}

export function clearDraft(database: LocalDatabase, attemptId: string): Promise<void> {
  return saveDraft(database, attemptId, null);
}

/** Removes and returns the draft, unless it belongs to `currentStageId`. */
export function removeClosedDraft(
  database: LocalDatabase,
  attemptId: string,
  currentStageId: string | undefined,
): Promise<StageDraft | null> {
  const key = getDraftKey(attemptId);
  return database.write(
    async (connection) => {
      const draft = await getDocument<StageDraft>(connection, key);
      if (!draft || draft.stageId === currentStageId) return null;
      await saveDocument(connection, key, null);
      return draft;
    },
    { isSilent: true },
  );
}

/** Counts the answers of `draft` whose latest version the server did not receive. */
export function countLateAnswers(draft: StageDraft, receipt: ExamStageReceipt): number {
  const { stageId, answers = [], recordingBase64 } = draft;
  if (stageId !== receipt.stageId) return 0;
  if (recordingBase64) return receipt.hasRecording ? 0 : 1;
  return answers.filter(({ number, revision }) => revision > (receipt.revisions[number] ?? 0))
    .length;
}

export function encodeSamples({ buffer, byteOffset, byteLength }: Samples): string {
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  const chunks = range(0, byteLength, ENCODING_CHUNK_BYTES).map((offset) =>
    String.fromCharCode(...bytes.subarray(offset, offset + ENCODING_CHUNK_BYTES)),
  );
  return btoa(chunks.join(''));
}

export function decodeSamples(base64: string): Samples {
  const binary = atob(base64);
  return new Int16Array(
    new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index)).buffer,
  );
}
