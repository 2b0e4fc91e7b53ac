import iconv from 'iconv-lite';
import {decodeText} from '../../../functions/src/files/decodeText';

test.each([
  ['utf-8', false, 'Zoë Müller'],
  ['utf-8', true, 'Zoë Müller'],
  ['utf-16le', true, 'Zoë Müller'],
  ['windows-1251', false, 'Имя,Фамилия\nМария,Иванова'],
  ['ascii', false, 'Phone\n+4915112345678-\n~{VP~}'],
])('decodeText reads %s with addBOM %s', (encoding, addBOM, text) => {
  expect(decodeText(iconv.encode(text, encoding, {addBOM}))).toBe(text);
});

test('decodeText returns null for binary data', () => {
  expect(decodeText(Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'))).toBeNull();
});
