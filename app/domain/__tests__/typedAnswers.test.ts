import { checkTypedAnswer } from '../typedAnswers';

it.each([
  ['case, padding, a period and a straight apostrophe', 'l’hôtel', " L'hôtel. "],
  ['an acute accent typed as an apostrophe', "couldn't", 'couldn´t'],
  ['a space after an apostrophe', "l'eau", "l' eau"],
  ['decomposed Unicode', 'está', 'esta\u0301'],
  ['ss for ß', 'Straße', 'Strasse'],
  ['oe for œ', 'ma sœur', 'ma soeur'],
  ['a space for a hyphen', 'Est-ce loin ?', 'est ce loin'],
  ['an omitted hyphen', 'e-mail', 'email'],
  ['omitted punctuation', '¿Hola, qué tal?', 'hola qué tal'],
  ['a comma without a space', 'Yes, please.', 'yes,please'],
  ['repeated and non-breaking spaces', 'muy bien', 'muy \u00a0bien'],
  ['a currency sign joined to its digits', 'Custa R$ 7.', 'custa R$7'],
])('accepts %s', (_, expectedText, typedText) => {
  expect(checkTypedAnswer(typedText, [expectedText])).toBe('correct');
});

it.each([
  ['está', 'esta'],
  ['très', 'trés'],
  ['año', 'ano'],
  ['für', 'fur'],
  ['Grüße', 'gruesse'],
])('marks an accent mismatch when %s is typed as %s', (expectedText, typedText) => {
  expect(checkTypedAnswer(typedText, [expectedText])).toBe('accentMismatch');
});

it.each([
  ['gustan', 'gusta'],
  ["we're", 'were'],
  ['Room 12', 'Room 21'],
  ['3.5', '35'],
  ['a part', 'apart'],
  ['es', '...'],
])('rejects %s typed as %s', (expectedText, typedText) => {
  expect(checkTypedAnswer(typedText, [expectedText])).toBe('incorrect');
});

it('accepts digits that an alternative lists', () => {
  expect(checkTypedAnswer('3 teas', ['Three teas.', '3 teas.'])).toBe('correct');
});

it('prefers an exact alternative to an accent mismatch', () => {
  expect(checkTypedAnswer('solo', ['sólo', 'solo'])).toBe('correct');
});
