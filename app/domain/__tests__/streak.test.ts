import { computeStreak } from '../streak';

const FIVE_DATES = ['2025-12-29', '2025-12-30', '2025-12-31', '2026-01-01', '2026-01-02'];

it('counts consecutive dates up to today', () => {
  expect(computeStreak(FIVE_DATES, '2026-01-02')).toEqual({
    current: 5,
    best: 5,
    isActiveToday: true,
  });
});

it('keeps the streak until the end of the next day', () => {
  expect(computeStreak(FIVE_DATES, '2026-01-03')).toEqual({
    current: 5,
    best: 5,
    isActiveToday: false,
  });
});

it('starts again after a missed day and keeps the best streak', () => {
  expect(computeStreak([...FIVE_DATES, '2026-01-04'], '2026-01-04')).toMatchObject({
    current: 1,
    best: 5,
  });
});

it('includes tomorrow after a move to an earlier time zone', () => {
  expect(computeStreak(FIVE_DATES, '2026-01-01').current).toBe(5);
});

it('ignores a date that a wrong clock put far in the future', () => {
  expect(computeStreak([...FIVE_DATES, '2030-01-01'], '2026-01-02').current).toBe(5);
});
