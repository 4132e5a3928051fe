import type { GestureResponderEvent } from 'react-native';

// Many patients have a tremor. Two taps on one spot within half a second are one, whatever the first one changed.

const SAME_TAP_MS = 500;
const SAME_SPOT = 32;

export interface Tap {
  /** The touch's own time, since a busy phone may handle it much later. */
  at: number;
  /** Absent for a key, and for a screen reader on a phone. */
  spot?: { x: number; y: number };
  control?: object;
  /** A control made for repeating, such as an arrow. */
  repeats?: boolean;
}

let last: Tap | undefined;
let lastHandledAt = -Infinity;
let unseenTapAt = -Infinity;

const isJustBefore = (earlier: number, later: number): boolean => later >= earlier && later - earlier < SAME_TAP_MS;

export const tapOf = (event?: GestureResponderEvent): Tap => {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  return { at: timestamp ?? event?.timeStamp ?? performance.now(), spot: x && y ? { x, y } : undefined };
};

const isEcho = (first: Tap, { at, spot, control, repeats }: Tap): boolean => {
  const isNear = spot && first.spot && Math.hypot(spot.x - first.spot.x, spot.y - first.spot.y) <= SAME_SPOT;
  return (
    isJustBefore(first.at, at) && !(repeats && first.repeats) && (isNear || (!!control && control === first.control))
  );
};

/** False for a tap that only repeats the last one. Everything that reacts to a tap asks here first. */
export const isNewTap = (tap: Tap): boolean => {
  if (isJustBefore(unseenTapAt, performance.now())) return false;
  const first = last && isEcho(last, tap) ? last : undefined;
  // A run of shakes is still one tap.
  last = first ? { ...first, at: tap.at } : tap;
  lastHandledAt = performance.now();
  return !first;
};

export const msSinceLastTap = (): number => performance.now() - lastHandledAt;

/** How far down the window the last tap was. */
export const lastTapHeight = (): number | undefined => last?.spot?.y;

/** A system dialog's buttons cannot be guarded, so it opens only once no second tap can come. */
export const afterTap = (open: () => void): void => {
  const now = performance.now();
  if (isJustBefore(lastHandledAt, now)) setTimeout(() => afterTap(open), lastHandledAt + SAME_TAP_MS - now + 1);
  else open();
};

/** For a tap on a system dialog or the keyboard. Where it fell is unknown, so for a moment no tap counts. */
export const noteUnseenTap = (): void => {
  unseenTapAt = performance.now();
};
