import { countLateAnswers } from '../Attempt/drafts';

const receipt = { stageId: 'stage', revisions: { 1: 5 }, hasRecording: false };

it.each([
  [4, 0],
  [5, 0],
  [6, 1],
])('counts revision=%d against the received revision 5 as %d late', (revision, expected) => {
  const answers = [{ number: 1, values: ['wire'], revision }];

  expect(countLateAnswers({ stageId: 'stage', answers }, receipt)).toBe(expected);
});

it('does not count a recording that the server received', () => {
  const draft = { stageId: 'stage', recordingBase64: 'AQA=' };

  expect(countLateAnswers(draft, { ...receipt, hasRecording: true })).toBe(0);
});

it('does not compare a draft with the receipt of another stage', () => {
  const answers = [{ number: 1, values: ['wire'], revision: 6 }];

  expect(countLateAnswers({ stageId: 'earlier', answers }, receipt)).toBe(0);
});
