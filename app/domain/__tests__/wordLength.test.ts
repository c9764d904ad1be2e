import { getMaxWordLength } from '../wordLength';

it.each([
  [['la fresa', 'el melocotón'], 9],
  [['arc-en-ciel'], 4],
  [['habl**amos**'], 8],
])('finds in %j a longest word of %d characters', (texts, expectedLength) => {
  expect(getMaxWordLength(...texts)).toBe(expectedLength);
});
