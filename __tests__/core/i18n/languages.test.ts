import {resolveLocale} from '../../../core/i18n/languages';

test('resolveLocale follows the first supported language of the phone', () => {
  expect(resolveLocale(null, {languageTags: ['sv-SE', 'de-AT', 'en-GB'], region: 'SE'})).toBe(
    'de-AT',
  );
});

test('resolveLocale falls back to English in the region of the phone', () => {
  expect(resolveLocale(null, {languageTags: ['sv-SE'], region: 'SE'})).toBe('en-SE');
});

test('resolveLocale uses the variant of the selected language that the phone lists', () => {
  expect(resolveLocale('pt', {languageTags: ['en-GB', 'pt-BR'], region: 'GB'})).toBe('pt-BR');
});

test('resolveLocale adds the region to a selected language that the phone does not list', () => {
  expect(resolveLocale('fr', {languageTags: ['de-CH'], region: 'CH'})).toBe('fr-CH');
});

test('resolveLocale omits an empty region', () => {
  expect(resolveLocale('fr', {languageTags: ['de'], region: ''})).toBe('fr');
});
