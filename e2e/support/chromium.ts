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

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
};
