import { range } from 'es-toolkit';

const MAX_INTERVAL_COUNT = 10;

/** Returns round values from 0 up to the first that is at least `maxValue`. */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return range(intervalCount + 1).map((index) => index * step);
}
