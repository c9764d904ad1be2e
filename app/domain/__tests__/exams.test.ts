import { buildExamPart, buildExamStage, buildSpeakingStage, getServerTime } from '@testing/exams';

import { countUnanswered, countWords, type ExamQuestion, getTileIndexes } from '../examQuestions';
import {
  canFinishQuestion,
  findPendingAudio,
  getAudioStartSeconds,
  getRunningStage,
  getStagePhase,
  isPlaybackAllowed,
} from '../examTiming';

const speakingStage = { ...buildSpeakingStage(), startTimeMs: 0, durationSeconds: 185 };

describe('getRunningStage', () => {
  it('converts the start time to the clock of the device', () => {
    const stage = getRunningStage(buildExamStage(), getServerTime(100), 500_000);

    expect(stage).toMatchObject({ startTimeMs: 400_000, durationSeconds: 600 });
  });

  it('returns null before the start', () => {
    expect(
      getRunningStage(buildExamStage({ startedAt: null, deadline: null }), getServerTime(0), 0),
    ).toBeNull();
  });
});

describe('getStagePhase', () => {
  it.each([
    [0, 'audio', 120],
    [4.9, 'audio', 120],
    [5, 'preparation', 60],
    [64.9, 'preparation', 1],
    [65, 'answer', 120],
    [184.9, 'answer', 1],
    [185, 'expired', 0],
  ])('at %d s of a task card is %s with %d s left', (elapsedSeconds, name, remainingSeconds) => {
    expect(getStagePhase(speakingStage, elapsedSeconds)).toEqual({ name, remainingSeconds });
  });

  it('counts down through the audio of a stage with a shared timer', () => {
    const stage = {
      ...buildExamStage({ answerSeconds: 120 }),
      startTimeMs: 0,
      durationSeconds: 1800,
    };

    expect(getStagePhase(stage, 10)).toEqual({ name: 'answer', remainingSeconds: 1790 });
  });
});

it.each([
  [65.9, false],
  [66, true],
])('at %d s of a task card can finish the question: %s', (elapsedSeconds, expected) => {
  expect(canFinishQuestion(speakingStage, elapsedSeconds)).toBe(expected);
});

describe('scheduled audio', () => {
  const audio = { url: '/media/part.mp3', offsetSeconds: 60, durationSeconds: 100 };
  const stage = buildExamStage({
    parts: [
      buildExamPart([], { audio }),
      buildExamPart([], { audio: { ...audio, offsetSeconds: 200 } }),
    ],
  });

  it.each([
    [0, 0, -60],
    [159, 0, 99],
    [160, 1, -40],
  ])('at %d s is part %d at position %d s', (elapsedSeconds, partIndex, positionSeconds) => {
    expect(findPendingAudio(stage, elapsedSeconds)).toMatchObject({ partIndex, positionSeconds });
  });

  it('is absent after the last recording', () => {
    expect(findPendingAudio(stage, 300)).toBeUndefined();
  });

  it.each([
    [3, 0],
    [3.1, 3.1],
  ])('starts at position %d s from %d s', (positionSeconds, expected) => {
    expect(getAudioStartSeconds({ ...audio, partIndex: 0, positionSeconds })).toBe(expected);
  });

  it.each([
    [59, false],
    [169, true],
    [170, false],
  ])('at %d s may play: %s', (elapsedSeconds, expected) => {
    expect(isPlaybackAllowed(stage, elapsedSeconds)).toBe(expected);
  });
});

it.each([
  [[], 2],
  [['A', ' '], 1],
  [['A', 'B'], 0],
])('counts values=%j of a two-mark question as %d unanswered', (values, expected) => {
  const question: ExamQuestion = {
    type: 'selection',
    number: 21,
    lastNumber: 22,
    prompt: '',
    options: [],
    selectionCount: 2,
  };

  expect(countUnanswered([question], { 21: { number: 21, values, revision: 1 } })).toBe(expected);
});

it.each([
  ['', 0],
  ['  A well-known café\n\nisn’t cheap. ', 5],
  ['Cars , buses — and 20 trams', 5],
])('counts the words of %j as %d', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});

it('gives equal tiles different indexes', () => {
  expect(getTileIndexes(['you', 'do', 'you'], ['do', 'you', 'you'])).toEqual([1, 0, 2]);
});
