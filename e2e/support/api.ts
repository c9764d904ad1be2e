import { readFileSync } from 'node:fs';

import axios from 'axios';

import type { InterfaceLanguage, Level, SessionRead, TargetLanguage } from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

export interface LearnerOptions {
  targetLang?: TargetLanguage;
  level?: Level;
  isPremium?: boolean;
  /** Adds a few weeks of lessons, cards and XP. */
  hasHistory?: boolean;
  displayName?: string;
  uiLanguage?: InterfaceLanguage;
}

export interface Learner extends SessionRead {
  /** Pass it to a function of the generated SDK to call the API as this learner. */
  client: Client;
}

export function getApiUrl(): string {
  return process.env.E2E_API_URL ?? '';
}

/** Creates an account that has finished placement. The default is free, Spanish, A1. */
export async function createLearner(options: LearnerOptions = {}): Promise<Learner> {
  const config = { baseURL: getApiUrl(), proxy: false } as const;
  const { data: session } = await axios.post<SessionRead>('/dev/learners', options, config);
  return {
    ...session,
    client: createClient({ ...config, auth: session.token, throwOnError: true }),
  };
}

/** Returns the last code that the development mailer printed for `email`. */
export function readSignInCode(email: string): string {
  const lines = readFileSync(process.env.E2E_API_LOG_FILE ?? '', 'utf8').split('\n');
  return lines.findLast((line) => line.includes(email))?.slice(-6) ?? '';
}
