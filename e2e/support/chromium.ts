import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function createMicrophoneFilePath(): string {
  const microphoneFile = path.join(tmpdir(), `myna-microphone-${randomUUID()}.wav`);
  process.once('exit', () => rmSync(microphoneFile, { force: true }));
  return microphoneFile;
}

/** Chromium reads `microphoneFile` again each time a page opens the microphone. */
export function createLaunchOptions(microphoneFile: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphoneFile}%noloop`,
      '--autoplay-policy=no-user-gesture-required',
    ],
  };
}

/** Each worker process loads this module, and so gets a file of its own. */
export const defaultMicrophoneFile = createMicrophoneFilePath();

export const launchOptions = createLaunchOptions(defaultMicrophoneFile);
