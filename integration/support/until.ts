import { setTimeout as wait } from 'node:timers/promises';

const PATIENCE_MS = 90_000;

/** Waits for a condition and gives its value. */
export const until = async (what, condition) => {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await wait(2)) {
    const value = await condition();
    if (value) {
      return value;
    }
  }
  throw new Error(`Gave up waiting until ${what}`);
};
