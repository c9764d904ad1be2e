import { readdirSync, readFileSync } from 'node:fs';

import { escapeRegExp, flattenObject, isString, mapValues, pickBy, uniq } from 'es-toolkit';

import type { InterfaceLanguage } from '@/api/generated';
import { INTERFACE_LANGUAGES } from '@/domain/languages';

import { SECTIONS } from '../sections';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function getMessages(language: InterfaceLanguage): Record<string, string> {
  return pickBy(flattenObject(mapValues(SECTIONS, (section) => section[language])), isString);
}

function getPlaceholders(message = '') {
  return uniq(message.match(/{{(?!count\b)\w+|<\w+>/g) ?? []).sort();
}

const englishMessages = getMessages('en');
const keys = uniq(Object.keys(englishMessages).map((key) => key.replace(PLURAL_SUFFIX, '')));

describe.each(INTERFACE_LANGUAGES)('%s', (language) => {
  const messages = getMessages(language);

  it('has every key, in every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys.flatMap((key) =>
      key in englishMessages ? key : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(Object.keys(messages).sort()).toEqual(expectedKeys.sort());
  });

  it('uses the placeholders of the English messages', () => {
    const expectedPlaceholders = mapValues(messages, (_, key) =>
      getPlaceholders(englishMessages[key.replace(PLURAL_SUFFIX, '_other')]),
    );

    expect(mapValues(messages, getPlaceholders)).toEqual(expectedPlaceholders);
  });
});

it('has no key that the source does not use', () => {
  const source = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/__tests__|generated/.test(path))
    .map((path) => readFileSync(`app/${path}`, 'utf8'))
    .join('\n');
  // `languagePick.goals.${goal}` uses each key that has one segment in place of the expression.
  const templatePatterns = [...source.matchAll(/`(\w+\.[^`\n]*\$\{[^`\n]*)`/g)].map(
    ([, template = '']) =>
      new RegExp(
        `^${template
          .split(/\$\{[^}]*\}/)
          .map(escapeRegExp)
          .join('[\\w-]+')}$`,
      ),
  );

  const unusedKeys = keys.filter(
    (key) =>
      !source.includes(`'${key}'`) &&
      !source.includes(`"${key}"`) &&
      !templatePatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

it('selects Russian plural forms on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  const { i18n } = jest.requireActual('..');
  i18n.addResources('ru', 'translation', { day_one: 'день', day_few: 'дня', day_many: 'дней' });

  const forms = [1, 2, 5, 11, 21].map((count) => i18n.t('day', { lng: 'ru', count }));
  Object.assign(Intl, { PluralRules });

  expect(forms).toEqual(['день', 'дня', 'дней', 'дней', 'день']);
});
