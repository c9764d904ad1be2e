import { range } from 'es-toolkit';

import { buildCard } from '@testing/records';
import { setTimeZone } from '@testing/timeZone';

import { scheduleCard } from '../scheduling';

const reviewedAt = new Date('2026-05-01T10:00:00Z');
const learnedCard = buildCard({ ease: 2.5, intervalDays: 6, reps: 2 });

it('acceptance check 4: Good turns interval 6 at ease 2.5 into 15 days', () => {
  expect(scheduleCard(learnedCard, 'good', reviewedAt)).toMatchObject({
    intervalDays: 15,
    reps: 3,
    dueAt: '2026-05-16T10:00:00.000Z',
  });
});

it.each([
  { reps: 0, expectedIntervalDays: 1 },
  { reps: 1, expectedIntervalDays: 6 },
])('uses $expectedIntervalDays days at reps=$reps', ({ reps, expectedIntervalDays }) => {
  expect(scheduleCard(buildCard({ reps }), 'good', reviewedAt).intervalDays).toBe(
    expectedIntervalDays,
  );
});

it.each([
  ['again', 1.96],
  ['hard', 2.36],
  ['good', 2.5],
  ['easy', 2.6],
] as const)('changes ease 2.5 for grade %s to %d', (grade, expectedEase) => {
  expect(scheduleCard(learnedCard, grade, reviewedAt).ease).toBe(expectedEase);
});

it.each(['hard', 'easy'] as const)(
  'uses the previous ease for the interval of grade %s',
  (grade) => {
    expect(scheduleCard(learnedCard, grade, reviewedAt).intervalDays).toBe(15);
  },
);

it('keeps ease at 1.3 or above', () => {
  expect(scheduleCard(buildCard({ ease: 1.4 }), 'again', reviewedAt).ease).toBe(1.3);
});

it('limits dueAt to 100 years after any number of reviews', () => {
  const card = range(1000).reduce(
    (current) => scheduleCard(current, 'easy', reviewedAt),
    learnedCard,
  );

  expect(new Date(card.dueAt).getUTCFullYear()).toBe(2126);
});

it.each([
  { hours: 23, time: '2026-03-07T09:00-05:00', expectedDueAt: '2026-03-08T09:00-04:00' },
  { hours: 25, time: '2026-10-31T09:00-04:00', expectedDueAt: '2026-11-01T09:00-05:00' },
])('keeps the local time of dueAt across a $hours-hour day', ({ time, expectedDueAt }) => {
  setTimeZone('America/New_York');

  const { dueAt } = scheduleCard(buildCard(), 'good', new Date(time));

  expect(new Date(dueAt)).toEqual(new Date(expectedDueAt));
});
