import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of process.env, and only a change to the original reaches Date.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the device's time zone until the end of the test. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
