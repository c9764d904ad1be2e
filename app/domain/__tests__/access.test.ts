import { buildEntitlement } from '@testing/builders';

import { hasPremiumAccess, isModuleFree } from '../access';

it.each([
  ['2026-05-15T11:59:59Z', true],
  ['2026-05-15T12:00:00Z', false],
])('trusts an entitlement until three days after expiresAt (now %s)', (now, expected) => {
  const entitlement = buildEntitlement({ tier: 'trial', expiresAt: '2026-05-12T12:00:00Z' });

  expect(hasPremiumAccess(entitlement, new Date(now))).toBe(expected);
});

it('gives no grace period once the server reports the free tier', () => {
  const entitlement = buildEntitlement({ tier: 'free', expiresAt: '2026-05-12T12:00:00Z' });

  expect(hasPremiumAccess(entitlement, new Date('2026-05-12T12:00:01Z'))).toBe(false);
});

it.each([
  ['A2', 1, true],
  ['B1', 1, true],
  ['B1', 2, false],
  ['B2', 1, false],
] as const)('at enrollment level B1, %s module %i is free: %s', (level, order, expected) => {
  expect(isModuleFree({ level, order }, 'B1')).toBe(expected);
});
