import { REQUEST_TIMEOUT_MS } from './client';
import { createTranscription, scoreSpeech } from './generated';
import { serializeMultipart } from './multipart';
import { FINAL_RESULT_TIMEOUT_MS, type FinalResult, type StartMessage } from './SpeechStream';

const UPLOAD_OPTIONS = {
  bodySerializer: serializeMultipart,
  // The learner may already have waited for a stalled stream.
  timeout: REQUEST_TIMEOUT_MS - FINAL_RESULT_TIMEOUT_MS,
};

/** Gets over HTTP the result that the stream did not deliver for `start`. */
export async function uploadUtterance(start: StartMessage, audio: Blob): Promise<FinalResult> {
  const { utteranceId, targetLang } = start;
  if (start.type === 'startScoring') {
    const body = { audio, targetLang, id: utteranceId, refText: start.refText };
    const { data: attempt } = await scoreSpeech({ body, ...UPLOAD_OPTIONS });
    return { type: 'finalScore', utteranceId, attempt };
  }
  const body = { audio, targetLang, expectedPhrases: start.expectedPhrases };
  const { data } = await createTranscription({ body, ...UPLOAD_OPTIONS });
  return { type: 'finalTranscript', utteranceId, transcript: data.transcript };
}
