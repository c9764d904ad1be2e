import { getScoreTone, listWeakWords, splitWords, stripOuterPunctuation } from '../pronunciation';

it.each([
  [59, 'danger'],
  [60, 'warning'],
  [79, 'warning'],
  [80, 'success'],
])('gives score=%d the tone %s', (score, expectedTone) => {
  expect(getScoreTone(score)).toBe(expectedTone);
});

it('lists weak words from the weakest, without unscored words', () => {
  const wordScores = Object.entries({ una: 70, mesa: 80, Iñaki: null, terraza: 0 }).map(
    ([word, score]) => ({ word, score, startSeconds: null, endSeconds: null }),
  );

  expect(listWeakWords(wordScores).map(({ word }) => word)).toEqual(['terraza', 'una']);
});

it('keeps detached punctuation with its word', () => {
  expect(splitWords('« Ça va ? » dit-il.')).toEqual(['« Ça', 'va ? »', 'dit-il.']);
});

it.each([
  ['¿Está?', 'Está'],
  ["l'hôtel !", "l'hôtel"],
])('strips the outer punctuation of %s', (word, expectedWord) => {
  expect(stripOuterPunctuation(word)).toBe(expectedWord);
});
