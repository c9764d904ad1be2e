import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { ExamAttemptRead, ExamResult } from '@/api/generated';
import { saveDocument } from '@/database/documents';
import { listRecords } from '@/database/records';
import { SAMPLE_RATE } from '@/domain/audio';
import { apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import {
  buildExamAttempt,
  buildExamPart,
  buildExamStage,
  buildSpeakingStage,
  getServerTime,
} from '@testing/exams';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { createFakeMicrophone, emitSamples } from '@testing/speech';

import { encodeSamples, loadDraft, type StageDraft } from '../Attempt/drafts';
import { ExamAttemptScreen } from '../Attempt/ExamAttemptScreen';

const SUBMIT_PATH = '/exam-stages/stage/submit';
const submittedAttempt = buildExamAttempt({
  state: 'submitted',
  stage: null,
  finishedSections: ['reading'],
});

function renderAttempt(
  overrides: Partial<ExamAttemptRead> = {},
  options: Parameters<typeof renderScreen>[1] = {},
) {
  apiMock.onGet('/exam-attempts/attempt').reply(200, buildExamAttempt(overrides));
  return renderScreen(ExamAttemptScreen, { params: { attemptId: 'attempt' }, ...options });
}

function restartWithDraft(draft: StageDraft, overrides: Partial<ExamAttemptRead> = {}) {
  return renderAttempt(overrides, {
    seedDatabase: (connection) => saveDocument(connection, 'examDraft/attempt', draft),
  });
}

beforeEach(() => {
  apiMock.onPatch('/exam-stages/stage/answers').networkError();
  apiMock.onPut('/exam-stages/stage/recording').reply(204);
  apiMock.onPost(SUBMIT_PATH).reply(200, submittedAttempt);
});

describe('a written stage', () => {
  const answers = [{ number: 1, values: ['False'], revision: 1 }];

  it('counts down from the time of the server', async () => {
    await renderAttempt({ serverTime: getServerTime(301) });

    await screen.findByText('Review and submit');

    expect(screen.getByLabelText(/^Time left: 4:/)).toBeOnTheScreen();
  });

  it('keeps the screen awake until the attempt is submitted', async () => {
    const releaseLock = jest.fn();
    await renderAttempt({}, { services: { keepAwake: { acquireLock: () => releaseLock } } });

    await pressTexts('Review and submit');
    expect(releaseLock).not.toHaveBeenCalled();
    await pressTexts('Submit answers');

    await waitFor(() => expect(releaseLock).toHaveBeenCalledTimes(1));
  });

  it('keeps an answer on the device while offline', async () => {
    const { database } = await renderAttempt();

    await pressTexts('True');
    await screen.findByText(/^No connection/);

    expect(await loadDraft(database, 'attempt', 'stage')).toMatchObject({
      answers: [{ values: ['True'] }],
    });
  });

  it('restores an unsent answer after a restart', async () => {
    await restartWithDraft({ stageId: 'stage', answers });

    expect(await screen.findByRole('radio', { name: 'False' })).toBeChecked();
  });

  it('ignores the draft of an earlier stage', async () => {
    await restartWithDraft({ stageId: 'earlier', answers });

    expect(await screen.findByRole('radio', { name: 'False' })).not.toBeChecked();
  });

  it('submits the unsent answers when time runs out', async () => {
    await restartWithDraft({ stageId: 'stage', answers }, { serverTime: getServerTime(599.8) });

    await screen.findByText('Scoring your test');

    expect(getRequestBodies(SUBMIT_PATH)).toEqual([{ answers }]);
  });

  it('repeats a submission that failed offline', async () => {
    apiMock.onPost(SUBMIT_PATH).networkError();
    await renderAttempt({ serverTime: getServerTime(600) });
    await screen.findByText('Needs internet');

    apiMock.onPost(SUBMIT_PATH).reply(200, submittedAttempt);

    expect(await screen.findByText('Scoring your test')).toBeOnTheScreen();
  });

  it('counts the words of an essay that is typed without autocorrect', async () => {
    const part = buildExamPart([
      { type: 'essay', number: 1, lastNumber: 1, prompt: 'Discuss.', minWordCount: 250 },
    ]);
    await renderAttempt({ stage: buildExamStage({ parts: [part] }) });
    const field = await screen.findByLabelText('Your answer');

    await fireEventAsync.changeText(field, 'Cities need well-run buses.');

    expect(screen.getByText('4 words')).toBeOnTheScreen();
    expect(field.props).toMatchObject({ autoCorrect: false, spellCheck: false });
  });

  it('offers a long list of options in a sheet and submits the chosen one', async () => {
    const options = ['Cost', 'Floods', 'History', 'Limits', 'Safety', 'Wildlife'];
    const part = buildExamPart([
      { type: 'choice', number: 1, lastNumber: 1, prompt: 'Paragraph A', options },
    ]);
    await renderAttempt({ stage: buildExamStage({ parts: [part] }) });

    await pressTexts('Choose an answer', 'Safety', 'Review and submit', 'Submit answers');
    await screen.findByText('Scoring your test');

    expect(getRequestBodies(SUBMIT_PATH)).toMatchObject([{ answers: [{ values: ['Safety'] }] }]);
  });

  it('replaces the oldest choice of a "choose two" question with a third one', async () => {
    const options = ['Bus', 'Tram', 'Ferry'];
    const part = buildExamPart([
      { type: 'selection', number: 1, lastNumber: 2, prompt: 'Which?', options, selectionCount: 2 },
    ]);
    await renderAttempt({ stage: buildExamStage({ parts: [part], lastNumber: 2 }) });

    await pressTexts(...options, 'Review and submit', 'Submit answers');
    await screen.findByText('Scoring your test');

    expect(getRequestBodies(SUBMIT_PATH)).toMatchObject([
      { answers: [{ values: ['Tram', 'Ferry'] }] },
    ]);
  });

  it('joins a recording at its current position after a restart', async () => {
    const part = buildExamPart([], {
      audio: { url: '/media/part.mp3', offsetSeconds: 60, durationSeconds: 300 },
    });
    const { services } = await renderAttempt({
      stage: buildExamStage({ parts: [part] }),
      serverTime: getServerTime(160),
    });
    const playSound = jest.mocked(services.audioPlayer.playSound);

    await waitFor(() => expect(playSound).toHaveBeenCalled());

    expect(playSound.mock.lastCall?.[1].startSeconds).toBeGreaterThanOrEqual(100);
  });
});

describe('a speaking stage', () => {
  const stage = buildSpeakingStage();

  it('does not record during the preparation', async () => {
    const { services } = await renderAttempt({ stage, serverTime: getServerTime(20) });

    await screen.findByText('Plan your answer');

    expect(services.microphone.captureAudio).not.toHaveBeenCalled();
  });

  it('records by itself and uploads the answer', async () => {
    const { services } = await renderAttempt({ stage, serverTime: getServerTime(66) });
    await waitFor(() => expect(services.microphone.captureAudio).toHaveBeenCalled());

    await emitSamples(services, 2);
    await pressTexts('Finish answer');
    await screen.findByText('Scoring your test');

    expect(jest.mocked(services.recordings.uploadAsWav).mock.lastCall?.[0]).toHaveLength(
      2 * SAMPLE_RATE,
    );
  });

  it('uploads a stored recording after a restart past the deadline', async () => {
    const samples = Int16Array.of(-32_768, 0, 32_767);
    const draft = { stageId: 'stage', recordingBase64: encodeSamples(samples) };
    const { services } = await restartWithDraft(draft, { stage, serverTime: getServerTime(200) });

    await screen.findByText('Scoring your test');

    expect(services.recordings.uploadAsWav).toHaveBeenCalledWith(samples, expect.anything());
  });

  it('can be left out when the microphone is denied', async () => {
    apiMock.onPost('/exam-attempts/attempt/finish').reply(200, submittedAttempt);
    await renderAttempt(
      { stage: { ...stage, startedAt: null }, finishedSections: ['reading'] },
      { services: { microphone: createFakeMicrophone('denied') } },
    );

    await pressTexts('Finish without speaking');

    expect(await screen.findByText('Scoring your test')).toBeOnTheScreen();
  });
});

describe('work that reaches the server too late', () => {
  const receipt = { stageId: 'stage', revisions: {}, hasRecording: false };
  const answers = [1, 2].map((number) => ({ number, values: ['False'], revision: 1 }));
  const closedAttempt = { ...submittedAttempt, receipt };

  beforeEach(() => {
    apiMock.onPost(SUBMIT_PATH).reply(200, closedAttempt);
  });

  it('is reported after a late submission', async () => {
    await renderAttempt();

    await pressTexts('True', 'Review and submit', 'Submit answers');

    expect(await screen.findByText(/^Your latest work on 1 question /)).toBeOnTheScreen();
  });

  it('is reported after a restart', async () => {
    await restartWithDraft({ stageId: 'stage', answers }, closedAttempt);

    expect(await screen.findByText(/^Your latest work on 2 questions /)).toBeOnTheScreen();
  });

  it('is reported after a rejected upload', async () => {
    apiMock
      .onPut('/exam-stages/stage/recording')
      .reply(409, buildErrorResponse('exam_stage_not_open'));
    const draft = { stageId: 'stage', recordingBase64: encodeSamples(Int16Array.of(1)) };

    await restartWithDraft(draft, { stage: buildSpeakingStage(), serverTime: getServerTime(200) });

    expect(await screen.findByText(/^Your latest work on 1 question /)).toBeOnTheScreen();
  });

  it('is removed from the device, so that it is reported once', async () => {
    const { database } = await restartWithDraft({ stageId: 'stage', answers }, closedAttempt);

    await screen.findByText('Handed in too late');

    expect(await loadDraft(database, 'attempt', 'stage')).toEqual({ stageId: 'stage' });
  });
});

describe('a scored attempt', () => {
  const score = {
    rawScore: null,
    maxRawScore: null,
    route: null,
    criteria: [],
    hasUnscoredAnswers: false,
  };
  const result: ExamResult = {
    total: 7,
    maxBand: 9,
    level: 'C1',
    comparableTotal: null,
    sectionScores: [
      { ...score, section: 'reading', band: 7 },
      { ...score, section: 'speaking', band: null },
    ],
    nextStep: { section: 'reading', skill: 'matching', lessonId: 'ielts-reading-2' },
  };
  const attempt = buildExamAttempt({
    state: 'scored',
    stage: null,
    result,
    finishedSections: ['reading', 'speaking'],
  });

  it('explains a section without a band', async () => {
    await renderAttempt(attempt);

    expect(await screen.findByText(/this section isn’t counted/)).toBeOnTheScreen();
  });

  it('opens the lesson of the next step', async () => {
    const { navigationActions } = await renderAttempt(attempt);

    await pressTexts('Practice reading');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'ExamLesson', params: { lessonId: 'ielts-reading-2' } } },
    ]);
  });

  it('records one activity with a stable ID per finished section', async () => {
    const { database } = await renderAttempt(attempt);

    await waitFor(async () =>
      expect(
        await database.read((connection) => listRecords(connection, 'activity')),
      ).toMatchObject([
        { id: 'mockSection:attempt:reading', xp: 25 },
        { id: 'mockSection:attempt:speaking', xp: 25 },
      ]),
    );
  });
});
