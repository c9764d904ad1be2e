import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const TIME_FORMAT = 'HH:mm';
// A fixed day, because some times do not exist on the day when clocks go forward.
const REFERENCE_DATE = new Date(2020, 0, 15);

export function parseTimeOfDay(time: string): Date {
  return parse(time, TIME_FORMAT, REFERENCE_DATE);
}

export function serializeTimeOfDay(date: Date): string {
  return format(date, TIME_FORMAT);
}
