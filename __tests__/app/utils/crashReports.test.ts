import {buildCrashReport, redactError, reportError} from '../../../app/utils/crashReports';

function createHermesError(
  message,
  frameLine = '    at saveContact (address at index.android.bundle:1:5210)',
) {
  return Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n${frameLine}\n    at forEach (native)`,
  });
}

const EXPECTED_REPORT = {
  name: 'TypeError',
  frames: [{functionName: 'saveContact', fileName: 'index.android.bundle', line: 1, column: 5210}],
};

test.each([
  'Cannot save maya@example.com',
  'Invalid note:\n  at lunch with Maya (Friday 12:30:00)',
])('the report has only the name and the frames of an error with the message %j', message => {
  expect(buildCrashReport(createHermesError(message))).toEqual(EXPECTED_REPORT);
});

test("a frame omits the directory of the app's container", () => {
  const error = createHermesError(
    '',
    '    at save (address at /var/containers/1F2E/Afterword.app/main.jsbundle:1:9)',
  );

  expect(buildCrashReport(error).frames[0].fileName).toBe('main.jsbundle');
});

test('a thrown string is not passed on', () => {
  const {message, stack} = redactError('Maya Chen');

  expect(message + stack).not.toContain('Maya');
});

test('a failure to report is dropped', async () => {
  const crashReporter = {sendReport: jest.fn().mockRejectedValue(new Error('Unavailable'))};

  await expect(reportError(crashReporter, new Error())).resolves.toBeUndefined();
});
