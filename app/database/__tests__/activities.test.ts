import type { ActivityType } from '@/api/generated';
import { getLocalDate } from '@/domain/activities';
import type { SqlConnection } from '@/services/sqlite';
import { openTestConnection } from '@testing/database';
import { buildActivity } from '@testing/records';
import { setTimeZone } from '@testing/timeZone';

import { dequeueNewAchievements } from '../achievements';
import { recordActivity } from '../activities';
import { getActivitySummary } from '../activitySummary';
import { storeServerRecords } from '../records';

let connection: SqlConnection;

beforeEach(async () => {
  connection = await openTestConnection();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function recordActivityOfType(type: ActivityType, id?: string) {
  return recordActivity(connection, { id, type, targetLang: 'es' });
}

async function recordLessonsAt(...times: string[]) {
  for (const time of times) {
    jest.setSystemTime(new Date(time));
    await recordActivityOfType('lesson');
  }
}

function getSummary() {
  return getActivitySummary(connection, getLocalDate(new Date()));
}

it('counts the XP of a replayed activity once', async () => {
  await recordActivityOfType('quiz', 'same-id');
  await recordActivityOfType('quiz', 'same-id');

  expect(await getSummary()).toMatchObject({ todayXp: 10, totalXp: 10 });
});

it("replaces an activity's XP and date with those of the server's version", async () => {
  const activity = buildActivity({ localDate: '2026-05-11', xp: 20 });
  await storeServerRecords(connection, [activity]);

  await storeServerRecords(connection, [{ ...activity, localDate: '2026-05-10', xp: 25 }]);

  expect((await getSummary()).days).toEqual([
    { date: '2026-05-10', xp: 25, countsByType: { lesson: 1 } },
  ]);
});

it('counts an activity once when the server sends it twice', async () => {
  const activity = buildActivity({ xp: 20 });

  await storeServerRecords(connection, [activity, activity]);

  expect((await getSummary()).days).toMatchObject([{ xp: 20, countsByType: { lesson: 1 } }]);
});

it.each([
  ['lesson', 1],
  ['repeatedLesson', 1],
  ['reviewSession', 1],
  ['tutorExchange', 1],
  ['gameLevel', 1],
  ['drillPhrase', 0],
  ['quiz', 0],
  ['mockSection', 0],
] as const)('gives a %s a streak of %d', async (type, expectedStreak) => {
  await recordActivityOfType(type);

  expect((await getSummary()).streak.current).toBe(expectedStreak);
});

describe('time zones', () => {
  it('counts two lessons after midnight in Athens once, on the local date', async () => {
    setTimeZone('Europe/Athens');

    await recordLessonsAt('2026-05-12T21:10Z', '2026-05-12T21:11Z');

    expect(await getSummary()).toMatchObject({
      activeDates: ['2026-05-13'],
      streak: { current: 1 },
    });
  });

  it('keeps the streak when Wednesday in New York is still Tuesday in Los Angeles', async () => {
    setTimeZone('America/New_York');
    await recordLessonsAt('2026-05-11T12:00-04:00');
    jest.setSystemTime(new Date('2026-05-13T00:30-04:00'));
    expect((await getSummary()).streak.current).toBe(0);

    setTimeZone('America/Los_Angeles');
    await recordLessonsAt('2026-05-12T22:00-07:00');

    expect((await getSummary()).streak.current).toBe(2);
  });

  it.each([
    {
      hours: 23,
      times: ['2026-03-07T23:55', '2026-03-08T00:05', '2026-03-08T23:55', '2026-03-09T00:05'],
    },
    {
      hours: 25,
      times: ['2026-10-31T23:55', '2026-11-01T00:05', '2026-11-01T23:55', '2026-11-02T23:55'],
    },
  ])('counts a $hours-hour day as one day', async ({ times }) => {
    setTimeZone('America/New_York');

    await recordLessonsAt(...times);

    expect(await getSummary()).toMatchObject({
      streak: { current: 3 },
      days: [{ xp: 20 }, { xp: 40 }, { xp: 20 }],
    });
  });
});

describe('new achievements', () => {
  it('reports an achievement once', async () => {
    await recordActivityOfType('lesson');
    expect(await dequeueNewAchievements(connection)).toMatchObject([{ code: 'firstLesson' }]);

    await recordActivityOfType('lesson');

    expect(await dequeueNewAchievements(connection)).toEqual([]);
  });

  it('does not report an achievement that pulled history had already earned', async () => {
    await recordActivityOfType('lesson');

    await storeServerRecords(connection, [
      buildActivity({ type: 'lesson' }),
      buildActivity({ type: 'scenario' }),
    ]);

    expect(await dequeueNewAchievements(connection)).toEqual([]);
  });

  it('reports an achievement that this device completes on top of pulled history', async () => {
    await storeServerRecords(
      connection,
      ['2026-05-10', '2026-05-11'].map((localDate) => buildActivity({ localDate })),
    );

    await recordLessonsAt('2026-05-12T12:00');

    expect(await dequeueNewAchievements(connection)).toMatchObject([{ code: 'streak3' }]);
  });
});
