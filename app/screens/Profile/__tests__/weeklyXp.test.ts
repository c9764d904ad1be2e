import { listWeeklyXp } from '../weeklyXp';

it('sums XP into six weeks that start on Monday', () => {
  const xpByDate = {
    '2026-04-05': 1,
    '2026-04-06': 2,
    '2026-05-10': 4,
    '2026-05-11': 8,
    '2026-05-12': 16,
  };
  const days = Object.entries(xpByDate).map(([date, xp]) => ({ date, xp, countsByType: {} }));

  const weeks = listWeeklyXp({ days, today: '2026-05-12' });

  expect(weeks.map((week) => week.xp)).toEqual([2, 0, 0, 0, 4, 24]);
});
