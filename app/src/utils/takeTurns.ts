export type InTurn = <T>(job: () => Promise<T>) => Promise<T>;

/** Gives a function that runs jobs one at a time, in order. One that fails does not stop the next. */
export const takeTurns = (): InTurn => {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
};
