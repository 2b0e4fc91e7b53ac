import {changeLocale, createI18n} from '../../../app/i18n/createI18n';
import {LANGUAGES} from '../../../core/i18n/languages';

test('the plural rules polyfill has data for each language', () => {
  expect(Intl.PluralRules.supportedLocalesOf(LANGUAGES)).toEqual(LANGUAGES);
});

test.each([
  ['de-DE', 1, '1 Person'],
  ['de-DE', 5000, '5.000 Personen'],
  ['fr-FR', 0, '0 personne'],
  ['pt-BR', 0, '0 pessoas'],
  ['es-ES', 1_000_000, '1.000.000 de personas'],
])('in %s, a count of %d is written as %s', (locale, count, expectedText) => {
  const i18n = createI18n();

  changeLocale(i18n, locale);

  expect(i18n.t('contacts.count', {count})).toBe(expectedText);
});
