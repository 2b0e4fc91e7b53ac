import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import {LANGUAGES} from '../../../core/i18n/languages';
import {
  buildUsedKeyPattern,
  CATALOGS,
  flattenStrings,
  removePluralSuffix,
} from '../../support/locales';

/** Lists the interpolation variables, with their formats, and the nested keys of `text`. */
function listPlaceholders(text = '') {
  return (text.match(/\{\{.*?\}\}|\$t\(.*?\)/g) ?? []).sort();
}

describe.each(CATALOGS)('the $name catalog', ({strings, directories}) => {
  const englishTexts = flattenStrings(strings.en);
  const englishKeys = Object.keys(englishTexts);

  test('has no key that the source does not use', () => {
    const usedKeyPattern = buildUsedKeyPattern(directories);

    expect(englishKeys.filter(key => !usedKeyPattern.test(key))).toEqual([]);
  });

  describe.each(LANGUAGES)('in %s', language => {
    const texts = flattenStrings(strings[language]);
    const keys = Object.keys(texts);

    test('has a text for each English key', () => {
      expect(englishKeys.filter(key => !texts[key])).toEqual([]);
    });

    test('has no key that English lacks', () => {
      expect(difference(keys.map(removePluralSuffix), englishKeys.map(removePluralSuffix))).toEqual(
        [],
      );
    });

    test('has each plural category of the language', () => {
      const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
      const expectedKeys = keys
        .filter(key => key !== removePluralSuffix(key))
        .flatMap(key => pluralCategories.map(category => `${removePluralSuffix(key)}_${category}`));

      expect(difference(expectedKeys, keys)).toEqual([]);
    });

    test('has the same placeholders as English', () => {
      const expectedPlaceholders = mapValues(texts, (_text, key) =>
        listPlaceholders(englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`]),
      );

      expect(mapValues(texts, listPlaceholders)).toEqual(expectedPlaceholders);
    });
  });
});
