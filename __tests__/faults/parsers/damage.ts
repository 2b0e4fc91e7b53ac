import {runInNewContext} from 'node:vm';
import fc from 'fast-check';
import {getRunParameters} from '../runParameters';

/** Jest cannot interrupt synchronous code, so a parser that hangs would otherwise stop the suite. */
const HANG_TIMEOUT_MS = 20_000;

const FRAGMENTS = [
  ...'"\',;:=\\/<>[]{}()-+@&%0\t\n\r\0 \ufeff\u200e\u0301é中😀',
  '\r\n ',
  '=C3',
  '-->',
  'null',
  '99999999999999999999',
  'constructor',
  '__proto__',
];

const damageArbitrary = fc.record({
  position: fc.noBias(fc.nat(9999)),
  deletedByteCount: fc.constantFrom(0, 0, 1, 1, 4, 30, 200, Infinity),
  insertion: fc.oneof(fc.constantFrom('', ...FRAGMENTS), fc.uint8Array({maxLength: 4})),
  repeatCount: fc.constantFrom(1, 1, 1, 1, 2, 3000),
});

function applyDamage(bytes: Buffer, {position, deletedByteCount, insertion, repeatCount}) {
  const offset = Math.floor((bytes.length * position) / 10_000);
  return Buffer.concat([
    bytes.subarray(0, offset),
    ...Array(repeatCount).fill(Buffer.from(insertion)),
    bytes.subarray(offset + deletedByteCount),
  ]);
}

/** Returns an arbitrary of `sample` with bytes cut off, deleted, inserted and repeated. */
export function damageBytes(sample: string | Uint8Array) {
  return fc
    .array(damageArbitrary, {minLength: 1, maxLength: 4})
    .map(damages => damages.reduce(applyDamage, Buffer.from(sample)));
}

export function damageText(sample: string) {
  return damageBytes(sample).map(String);
}

/** Returns an arbitrary of `sample` with one nested value removed or of another type. */
export function damageJson(sample: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.oneof(
    fc.constantFrom(undefined, null, '', -1, 1e308, [], {}, [null]),
    fc.jsonValue({maxDepth: 2}),
  );
  let valueCount = 0;
  JSON.stringify(sample, (_key, value) => {
    valueCount++;
    return value;
  });
  return fc
    .tuple(fc.noBias(fc.nat(valueCount - 1)), replacement)
    .map(([damagedIndex, damagedValue]) => {
      let index = 0;
      return JSON.parse(
        JSON.stringify(sample, (_key, value) =>
          index++ === damagedIndex ? damagedValue : value,
        ) ?? 'null',
      );
    });
}

/** Asserts that `checkInput` ends for every input, and throws nothing but an `ExpectedError`. */
export function assertForAll<Input>(
  inputs: fc.Arbitrary<Input>,
  checkInput: (input: Input) => void,
  ExpectedError?: new (...values: never[]) => Error,
) {
  fc.assert(
    fc.property(inputs, input => {
      try {
        runInNewContext('checkInput(input)', {checkInput, input}, {timeout: HANG_TIMEOUT_MS});
      } catch (error) {
        if (!ExpectedError || !(error instanceof ExpectedError)) {
          throw error;
        }
      }
    }),
    {...getRunParameters({quick: 20, long: 200}), endOnFailure: true},
  );
}
