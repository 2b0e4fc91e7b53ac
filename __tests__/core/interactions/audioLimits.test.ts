import {isSupportedAudioFile} from '../../../core/interactions/audioLimits';

test.each([
  ['an upper-case extension', {name: 'Call.M4A', mimeType: null, byteCount: 1}, true],
  [
    'an audio type without an extension',
    {name: 'PTT-0001', mimeType: 'audio/ogg; codecs=opus', byteCount: 1},
    true,
  ],
  ['exactly 200 MB', {name: 'call.wav', mimeType: null, byteCount: 209_715_200}, true],
  ['one byte above 200 MB', {name: 'call.wav', mimeType: null, byteCount: 209_715_201}, false],
  ['an empty file', {name: 'call.wav', mimeType: null, byteCount: 0}, false],
  ['a document', {name: 'notes.pdf', mimeType: 'application/pdf', byteCount: 1}, false],
])('isSupportedAudioFile with %s', (_description, file, expected) => {
  expect(isSupportedAudioFile(file)).toBe(expected);
});
