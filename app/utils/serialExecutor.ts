import noop from 'lodash/noop';

export type SerialExecutor = <Result>(command: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each command after the previous one has settled. */
export function createSerialExecutor(): SerialExecutor {
  let lastCommand: Promise<unknown> = Promise.resolve();
  return command => {
    const result = lastCommand.then(command);
    lastCommand = result.catch(noop);
    return result;
  };
}
