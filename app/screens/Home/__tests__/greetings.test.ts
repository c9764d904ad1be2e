import { getGreeting } from '../greetings';

it.each([
  ['es', 2, 'Buenas noches'],
  ['es', 11, 'Buenos días'],
  ['es', 19, 'Buenas tardes'],
  ['de', 19, 'Guten Abend'],
] as const)('greets in %s at hour %d with "%s"', (targetLang, hour, expectedGreeting) => {
  expect(getGreeting(targetLang, hour)).toBe(expectedGreeting);
});
