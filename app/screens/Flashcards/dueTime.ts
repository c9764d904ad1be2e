import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { serializeTimeOfDay } from '@/domain/timeOfDay';

const NAMED_DAYS = ['today', 'tomorrow'] as const;

interface DueTime {
  dueAt: Date;
  day: (typeof NAMED_DAYS)[number] | 'later';
  /** HH:MM */
  time: string;
}

export function describeDueTime(dueAtSeconds: number, now: Date): DueTime {
  // Rounded up, so that the card is due when the displayed minute starts.
  const dueAt = roundToNearestMinutes(fromUnixTime(dueAtSeconds), { roundingMethod: 'ceil' });
  const day = NAMED_DAYS[differenceInCalendarDays(dueAt, now)] ?? 'later';
  return { dueAt, day, time: serializeTimeOfDay(dueAt) };
}
