import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';

import { type Browser, chromium, expect, type Locator } from '@playwright/test';

import type { TargetLanguage } from '@/api/generated';
import { SAMPLE_RATE } from '@/domain/audio';

import { createLaunchOptions, createMicrophoneFilePath, defaultMicrophoneFile } from './chromium';

const BYTES_PER_MS = (SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT) / 1000;
// Long enough that the server, and not the app's minimum duration, judges a silent recording.
const MIN_HOLD_DURATION_MS = 1000;

interface SpeechOptions {
  /** The silence before and after the text, and at each "|" in it. */
  pauseSeconds?: number;
  microphoneFile?: string;
}

/** Sets what the next capture hears, and returns its duration in ms. An empty text is silence. */
export async function setMicrophoneSpeech(
  language: TargetLanguage,
  text: string,
  { pauseSeconds = 0.4, microphoneFile = defaultMicrophoneFile }: SpeechOptions = {},
): Promise<number> {
  const command = ['run', '--directory', 'server', 'python', '-m', 'dev.speech.write_wav'];
  const parameters = [`--pause-seconds=${pauseSeconds}`, '--', language, text, microphoneFile];
  await promisify(execFile)('uv', [...command, ...parameters]);
  return (await stat(microphoneFile)).size / BYTES_PER_MS;
}

/** Holds a RecorderBar for `durationMs`, counted from the first captured audio. */
export async function holdRecordButton(
  button: Locator,
  durationMs: number,
  beforeRelease?: () => Promise<unknown>,
): Promise<void> {
  const page = button.page();
  await expect(button).toBeEnabled();
  await button.hover();
  await page.mouse.down();
  await page.getByTestId('microphone-recording').waitFor();
  await page.waitForTimeout(durationMs);
  await beforeRelease?.();
  await page.mouse.up();
}

export async function recordSpeech(
  button: Locator,
  language: TargetLanguage,
  text: string,
): Promise<void> {
  const durationMs = await setMicrophoneSpeech(language, text);
  await holdRecordButton(button, Math.max(durationMs, MIN_HOLD_DURATION_MS));
}

/** All pages of a browser share its microphone, so a second speaker needs a second browser. */
export async function launchBrowserWithMicrophone(): Promise<{
  browser: Browser;
  microphoneFile: string;
}> {
  const microphoneFile = createMicrophoneFilePath();
  return { browser: await chromium.launch(createLaunchOptions(microphoneFile)), microphoneFile };
}
