import { ApiError } from '@/api/errors';

import { AnswerQueue, type AnswerQueueOptions, SEND_DELAY_MS } from '../Attempt/AnswerQueue';
import { RETRY_DELAY_MS } from '../Attempt/retries';

function startQueue(options: Partial<AnswerQueueOptions> = {}) {
  const callbacks = { storeAnswers: jest.fn(), sendAnswers: jest.fn(), onRejection: jest.fn() };
  const queue = new AnswerQueue({ serverAnswers: [], storedAnswers: [], ...callbacks, ...options });
  return { queue, stopSending: queue.startSending(), ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stores an answer on the device at once', () => {
  const { queue, storeAnswers } = startQueue();

  queue.saveAnswer(1, ['wire']);

  expect(storeAnswers.mock.calls).toMatchObject([[[{ number: 1, values: ['wire'] }]]]);
});

it('sends several keystrokes as one request', async () => {
  const { queue, sendAnswers } = startQueue();

  queue.saveAnswer(1, ['w']);
  queue.saveAnswer(1, ['wi']);
  await jest.runAllTimersAsync();

  expect(sendAnswers.mock.calls).toMatchObject([[[{ values: ['wi'] }]]]);
});

it('retries until the connection returns', async () => {
  const { queue, sendAnswers } = startQueue();
  sendAnswers
    .mockRejectedValueOnce(new ApiError('offline'))
    .mockRejectedValueOnce(new ApiError('timeout'));

  queue.saveAnswer(1, ['wire']);
  await jest.runAllTimersAsync();

  expect(sendAnswers).toHaveBeenCalledTimes(3);
  expect(queue.listUnsentAnswers()).toEqual([]);
});

it('sends an answer again when it changes during its request', async () => {
  const { queue, sendAnswers } = startQueue();
  sendAnswers.mockImplementationOnce(async () => queue.saveAnswer(1, ['glass']));

  queue.saveAnswer(1, ['wire']);
  await jest.runAllTimersAsync();

  expect(sendAnswers.mock.lastCall).toMatchObject([[{ values: ['glass'] }]]);
});

it('after a restart sends only the answers that are newer than those of the server', async () => {
  const newerAnswer = { number: 1, values: ['device'], revision: 10 };
  const { sendAnswers } = startQueue({
    serverAnswers: [1, 2].map((number) => ({ number, values: ['server'], revision: 9 })),
    storedAnswers: [newerAnswer, { number: 2, values: ['device'], revision: 8 }],
  });

  await jest.runAllTimersAsync();

  expect(sendAnswers.mock.calls).toEqual([[[newerAnswer]]]);
});

it('raises the revision when the clock of the device is behind', () => {
  const revision = Date.now() + 60_000;
  const { queue } = startQueue({ serverAnswers: [{ number: 1, values: ['wire'], revision }] });

  queue.saveAnswer(1, ['glass']);

  expect(queue.listUnsentAnswers()).toMatchObject([{ revision: revision + 1 }]);
});

it('reports a closed stage instead of retrying', async () => {
  const { queue, sendAnswers, onRejection } = startQueue();
  const error = new ApiError('exam_stage_not_open');
  sendAnswers.mockRejectedValue(error);

  queue.saveAnswer(1, ['wire']);
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS + RETRY_DELAY_MS);

  expect(onRejection.mock.calls).toEqual([[error]]);
});

it('sends nothing after it is stopped', async () => {
  const { queue, sendAnswers, stopSending } = startQueue();

  queue.saveAnswer(1, ['wire']);
  stopSending();
  await jest.runAllTimersAsync();

  expect(sendAnswers).not.toHaveBeenCalled();
});

it('ignores a change after the answers are locked', () => {
  const { queue } = startQueue();
  queue.saveAnswer(1, ['wire']);

  queue.lockAnswers();
  queue.saveAnswer(1, ['wires']);

  expect(queue.listUnsentAnswers()).toMatchObject([{ values: ['wire'] }]);
});
