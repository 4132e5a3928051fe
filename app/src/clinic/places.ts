import { useLocalValue } from '../hooks/useRecords';
import { replica, session } from '../store';

const STORED_EVERY_SECONDS = 5;

const nameOf = (id: string): string => `place/${id}`;

const latest = new Map<string, number>();

session.onWipe(async () => latest.clear());

/** Remembers how far a town hall has played, on this device. */
export const notePlace = (id: string, seconds: number): void => {
  const stepOf = (place = 0): number => Math.floor(place / STORED_EVERY_SECONDS);
  const hasMoved = !latest.has(id) || stepOf(seconds) !== stepOf(latest.get(id));
  latest.set(id, seconds);
  if (hasMoved) replica.setLocal(nameOf(id), Math.floor(seconds)).catch(() => undefined);
};

/** Gives a function that says where to go on from. Undefined while it is being read. */
export const usePlace = (id: string): (() => number) | undefined => {
  const stored = useLocalValue<number>(nameOf(id));
  return stored === undefined ? undefined : (): number => latest.get(id) ?? stored ?? 0;
};
