import { randomUUID } from 'node:crypto';

import type { EnrollmentRead, EntitlementRead, UserRead } from '@/api/generated';
import type { CardContent } from '@/database/cards';

export function buildUser(overrides: Partial<UserRead> = {}): UserRead {
  return {
    id: randomUUID(),
    email: 'emma@example.com',
    displayName: 'Emma',
    uiLanguage: 'en',
    theme: 'system',
    reminderTime: null,
    timezone: 'UTC',
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildEnrollment(overrides: Partial<EnrollmentRead> = {}): EnrollmentRead {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    targetLang: 'es',
    level: 'A1',
    goal: 'travel',
    active: true,
    placementDone: true,
    ...overrides,
  };
}

export function buildEntitlement(overrides: Partial<EntitlementRead> = {}): EntitlementRead {
  const { tier = 'free' } = overrides;
  const expiresAt = tier === 'free' ? null : '2099-01-01T00:00:00Z';
  return { userId: randomUUID(), tier, plan: null, expiresAt, trialUsed: false, ...overrides };
}

export function buildCardContent(overrides: Partial<CardContent> = {}): CardContent {
  return {
    targetLang: 'es',
    word: 'la fresa',
    translation: { en: 'strawberry' },
    example: 'Quiero una **fresa**.',
    ...overrides,
  };
}

/** An unsigned session token: the app only reads its claims. */
export function buildToken(issuedAt = new Date()): string {
  const claims = { iat: Math.floor(issuedAt.getTime() / 1000) };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}
