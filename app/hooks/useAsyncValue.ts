import {useEffect, useState} from 'react';

export interface AsyncValue<Value> {
  /** Undefined while loading and after an error. */
  value: Value | undefined;
  error: Error | undefined;
  reload: () => void;
}

interface Outcome<Value> {
  load: () => Promise<Value>;
  value?: Value;
  error?: Error;
}

/** Calls `load` whenever its identity changes, and ignores the outcome of a superseded call. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setOutcome({load, value}),
      error => isCurrent && setOutcome({load, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const currentOutcome = outcome?.load === load ? outcome : null;
  return {
    value: currentOutcome?.value,
    error: currentOutcome?.error,
    reload() {
      setOutcome(null);
      setAttemptCount(count => count + 1);
    },
  };
}
