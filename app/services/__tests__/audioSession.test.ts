import { noop } from 'es-toolkit';
import { setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { waitForAbort } from '../abortSignal';
import { DEACTIVATION_DELAY_MS, runInAudioSession } from '../audioSession';

jest.mock('expo-audio', () => ({ setIsAudioActiveAsync: jest.fn(async () => {}) }));

let controller: AbortController;

const runShortOperation = () => runInAudioSession(async () => {});
const waitForTestEnd = () => waitForAbort(controller.signal);
const advancePastDelay = () => jest.advanceTimersByTimeAsync(DEACTIVATION_DELAY_MS);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  controller = new AbortController();
});

afterEach(async () => {
  controller.abort();
  await advancePastDelay();
  jest.useRealTimers();
});

it('deactivates the iOS session after the last operation', async () => {
  await runShortOperation();

  await advancePastDelay();

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[false]]);
});

it('deactivates the iOS session after an operation that fails', async () => {
  await runInAudioSession(() => Promise.reject(new Error('microphone is busy'))).catch(noop);

  await advancePastDelay();

  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});

it('restarts the delay with each operation', async () => {
  await runShortOperation();

  await runInAudioSession(advancePastDelay);
  await jest.advanceTimersByTimeAsync(DEACTIVATION_DELAY_MS - 1);

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

it('never deactivates audio on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await runShortOperation();

  await advancePastDelay();

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

it('starts no operation while another one runs', async () => {
  const operation = jest.fn();
  void runInAudioSession(waitForTestEnd);

  void runInAudioSession(operation);
  await advancePastDelay();

  expect(operation).not.toHaveBeenCalled();
});

it('starts no operation during a deactivation', async () => {
  const operation = jest.fn();
  jest.mocked(setIsAudioActiveAsync).mockImplementationOnce(waitForTestEnd);
  await runShortOperation();
  await advancePastDelay();

  void runInAudioSession(operation);
  await advancePastDelay();

  expect(operation).not.toHaveBeenCalled();
});

it('runs an operation after a deactivation that failed', async () => {
  const operation = jest.fn();
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('session is busy'));
  await runShortOperation();
  await advancePastDelay();

  await runInAudioSession(operation);

  expect(operation).toHaveBeenCalledTimes(1);
});
