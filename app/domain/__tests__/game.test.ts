import type { PromptOutcome } from '@/api/generated';
import { buildGameLevel, buildWalls } from '@testing/game';

import { findSuggestedLevel, formatRunTime, getComboCount, listWallsToPractice } from '../game';

it.each<[PromptOutcome[], number]>([
  [[], 0],
  [['broken', 'broken', 'broken'], 3],
  [['broken', 'brokenAfterStop', 'broken'], 1],
  [['broken', 'broken', 'skipped'], 0],
])('counts the combo of %j as %i', (outcomes, expected) => {
  expect(getComboCount(buildWalls(...outcomes))).toBe(expected);
});

it('lists skipped walls before those that stopped the runner', () => {
  const walls = listWallsToPractice(buildWalls('brokenAfterStop', 'broken', 'skipped'));

  expect(walls.map(({ text }) => text)).toEqual(['word 3', 'word 1']);
});

it('suggests the first level without a star in the highest open CEFR level', () => {
  const levels = [
    buildGameLevel({ number: 1 }),
    buildGameLevel({ number: 2, cefrLevel: 'A2', starCount: 1 }),
    buildGameLevel({ number: 3, cefrLevel: 'A2' }),
    buildGameLevel({ number: 4, cefrLevel: 'A2' }),
    buildGameLevel({ number: 5, cefrLevel: 'B1', isOpen: false }),
  ];

  expect(findSuggestedLevel(levels)?.number).toBe(3);
});

it('suggests the last level when every level has a star', () => {
  const levels = [1, 2].map((number) => buildGameLevel({ number, starCount: 3 }));

  expect(findSuggestedLevel(levels)?.number).toBe(2);
});

it.each([
  [59_999, '0:59.9'],
  [62_250, '1:02.2'],
])('formats durationMs=%i as %s', (durationMs, expected) => {
  expect(formatRunTime(durationMs)).toBe(expected);
});
