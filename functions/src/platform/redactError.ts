const STACK_FRAME = /^ {4}at /;
const ERROR_CODE = /^[\w/-]{1,40}$/;

/**
 * Returns an error that is safe to log: it has the class, the codes and the stack frames of
 * `error`. A library's message and properties can quote a token, a document or a response.
 */
export function redactError(error: unknown): Error {
  const {constructor, message, stack, code, status} = Object(error);
  const codes = [code, status].filter(value => ERROR_CODE.test(value ?? ''));
  const redactedError = new Error([constructor?.name, ...codes].join(' '));
  const frames = String(stack)
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
}

/** Cloud Functions logs each error that a job or a trigger throws. */
export function throwRedactedError(error: unknown): never {
  throw redactError(error);
}
