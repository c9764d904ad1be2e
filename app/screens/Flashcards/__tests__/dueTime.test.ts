import { getUnixTime } from 'date-fns/getUnixTime';

import { describeDueTime } from '../dueTime';

it.each([
  ['2026-05-12T18:29:20', { day: 'today', time: '18:30' }],
  ['2026-05-12T23:59:30', { day: 'tomorrow', time: '00:00' }],
  ['2026-05-14T07:05:00', { day: 'later', time: '07:05' }],
])('describes the due time %s as %j', (localDueAt, expected) => {
  const now = new Date('2026-05-12T12:00');

  expect(describeDueTime(getUnixTime(localDueAt), now)).toMatchObject(expected);
});
