import { addWeeks } from 'date-fns/addWeeks';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import { sumBy } from 'es-toolkit';

import { type ActivitySummary, getLocalDate } from '@/domain/activities';

const WEEK_COUNT = 6;

export interface WeeklyXp {
  start: Date;
  xp: number;
}

/** Returns weeks that start on Monday, ending with the current one. */
export function listWeeklyXp({ days, today }: Pick<ActivitySummary, 'days' | 'today'>): WeeklyXp[] {
  const end = parseISO(today);
  const interval = { start: subWeeks(end, WEEK_COUNT - 1), end };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((start) => {
    const startDate = getLocalDate(start);
    const nextStartDate = getLocalDate(addWeeks(start, 1));
    const weekDays = days.filter(({ date }) => date >= startDate && date < nextStartDate);
    return { start, xp: sumBy(weekDays, (day) => day.xp) };
  });
}
