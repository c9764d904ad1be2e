import { getAxisTicks } from '../figures/axisTicks';

it.each([
  [0, [0, 1]],
  [58, [0, 10, 20, 30, 40, 50, 60]],
  [250, [0, 50, 100, 150, 200, 250]],
])('returns round ticks for maxValue=%d', (maxValue, expected) => {
  expect(getAxisTicks(maxValue)).toEqual(expected);
});
