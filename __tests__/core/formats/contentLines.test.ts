import fc from 'fast-check';
import {escapeContentText, formatContentLines} from '../../../core/formats/contentLines';

const lineArbitrary = fc.string({unit: 'grapheme', minLength: 1, maxLength: 200, size: 'max'});

test('escapeContentText escapes separators and line breaks, and drops control characters', () => {
  expect(escapeContentText('a;b,c\\d\r\ne\u0000\tf')).toBe('a\\;b\\,c\\\\d\\ne\tf');
});

test('formatContentLines leaves out falsy lines', () => {
  expect(formatContentLines(['A', null, false, 'B'])).toBe('A\r\nB\r\n');
});

test('no folded line exceeds 75 bytes', () => {
  fc.assert(
    fc.property(lineArbitrary, line =>
      formatContentLines([line])
        .split('\r\n')
        .every(part => Buffer.byteLength(part) <= 75),
    ),
    {seed: 1},
  );
});

test('unfolding the encoded bytes restores the line', () => {
  fc.assert(
    fc.property(lineArbitrary, line => {
      const text = Buffer.from(formatContentLines([line])).toString();

      expect(text.replaceAll('\r\n ', '')).toBe(`${line}\r\n`);
    }),
    {seed: 1},
  );
});
