import { useEffect, useState } from 'react';

export interface Fetched<T> {
  /** Undefined while it is on its way, and null if it could not be had. */
  value: T | null | undefined;
  /** For a value that came but could not be used, such as the address of a file that will not play. */
  fail: () => void;
  retry: () => void;
}

/** `fetchValue` must keep its identity between renders. */
export const useFetched = <T>(fetchValue: (key: string) => Promise<T>, key: string): Fetched<T> => {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ key: string; attempt: number; value: T | null }>();
  useEffect(() => {
    let isCurrent = true;
    void fetchValue(key)
      .catch(() => null)
      .then((value) => isCurrent && setResult({ key, attempt, value }));
    return () => {
      isCurrent = false;
    };
  }, [fetchValue, key, attempt]);
  return {
    value: result?.key === key && result.attempt === attempt ? result.value : undefined,
    fail: () => setResult({ key, attempt, value: null }),
    retry: () => setAttempt(attempt + 1),
  };
};
