import {createTranslator} from '../../../core/i18n/createTranslator';

const RESOURCES = {en: {greeting: 'Hello {{name}}'}, de: {greeting: 'Hallo {{name}}'}};

test.each([
  ['de-AT', 'Hallo Maya'],
  ['ja', 'Hello Maya'],
])('language %s gives "%s"', (language, expectedText) => {
  expect(createTranslator(RESOURCES, {language})('greeting', {name: 'Maya'})).toBe(expectedText);
});

test('a value is inserted as plain text', () => {
  expect(createTranslator(RESOURCES)('greeting', {name: '<b> $t(greeting) $&'})).toBe(
    'Hello <b> $t(greeting) $&',
  );
});
