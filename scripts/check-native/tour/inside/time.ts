import { host, noteFault, scene } from './engine';

interface Timer {
  at: number;
  run: () => void;
  every?: number;
}

const FRAME_MS = 16;

const engineTimeout = host.setTimeout;
const timers = new Map<number, Timer>();
let lastId = 0;
let now = scene.now;

export const sinceStart = (): number => now - scene.now;

// A timer takes at least a millisecond, so that one which sets itself again lets the clock move.
function addTimer(run: () => void, delay = 0, repeats = false): number {
  const wait = Math.max(1, Number(delay) || 0);
  timers.set(++lastId, { run, at: now + wait, every: repeats ? wait : undefined });
  return lastId;
}

const promisesSettled = (): Promise<void> => new Promise((resolve) => engineTimeout(resolve, 0));

function firstDue(until: number): [number, Timer] | undefined {
  return [...timers].filter(([, { at }]) => at <= until).sort(([, a], [, b]) => a.at - b.at)[0];
}

/** Moves the clock on, and runs each timer on the way. Time passes in no other way, so load changes nothing. */
export async function pass(milliseconds: number): Promise<void> {
  const until = now + milliseconds;
  await promisesSettled();
  for (let due = firstDue(until); due; due = firstDue(until)) {
    const [id, timer] = due;
    now = timer.at;
    if (timer.every) timer.at += timer.every;
    else timers.delete(id);
    try {
      timer.run();
    } catch (error) {
      noteFault(error);
    }
    await promisesSettled();
  }
  now = until;
}

export function installTime(): void {
  const clear = (id: number): void => void timers.delete(id);
  Date.now = () => now;
  Object.assign(host, {
    Date: new Proxy(Date, {
      construct: (target, args, subclass) => Reflect.construct(target, args.length > 0 ? args : [now], subclass),
    }),
    nativePerformanceNow: sinceStart,
    setTimeout: (run: Function, delay?: number, ...args: unknown[]) => addTimer(() => run(...args), delay),
    setInterval: (run: Function, delay?: number, ...args: unknown[]) => addTimer(() => run(...args), delay, true),
    requestAnimationFrame: (run: Function) => addTimer(() => run(sinceStart()), FRAME_MS),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  });
}
