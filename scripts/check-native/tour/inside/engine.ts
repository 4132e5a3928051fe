// Everything in this folder runs inside the app's engine, so it can use nothing of Node's.
import type { Scene } from '../scene';

/** The engine's global object, where the native side installs what React Native expects. */
export const host = globalThis as any;

export const scene: Scene = host.SCENE;

export const faults: string[] = [];

let currentStep = 'Start';

export function noteFault(error: unknown): void {
  const lines = String((error as Error | undefined)?.stack ?? error).split('\n');
  // One fault often comes many times, and by several ways.
  if (faults.some((fault) => fault.includes(lines[0] as string))) return;
  faults.push(`${currentStep}: ${lines.slice(0, 12).join('\n')}`);
}

/** A step that fails is noted, and the tour goes on. */
export async function step(name: string, work: () => Promise<void>): Promise<void> {
  currentStep = name;
  await work().catch(noteFault);
}

export function ensure(isTrue: unknown, otherwise: string): asserts isTrue {
  if (!isTrue) throw new Error(otherwise);
}

/** The exports of one of the app's files, from the running bundle. */
export function appModule(path: string): any {
  ensure(path in scene.moduleIds, `The bundle lacks app/src/${path}`);
  return host.__r(scene.moduleIds[path]);
}

/** A native object. A method that is not given does nothing, and one that the app waits on must be given. */
export const lenient = <T extends object>(given: T): T =>
  new Proxy(given, {
    get: (target: any, name) =>
      name in target || typeof name === 'symbol' || name === 'then' ? target[name] : () => {},
  });

export const answering =
  <T>(value?: T) =>
  async (): Promise<T | undefined> =>
    value;

/** Sends an event as a native module does. */
export function emit(name: string, event: unknown): void {
  host.__rctDeviceEventEmitter.emit(name, event);
}
