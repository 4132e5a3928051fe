import { MINUTE_MS } from '../calendar';

const TOLERATED_LEAD_MS = 5 * MINUTE_MS;

/** A new stamp is always later than the copy that it replaces, whatever the clock says. */
export const stampAfter = (previous: number, now: number): number => Math.max(Math.round(now), previous + 1);

export const isTooFarAhead = (stamp: number, now: number): boolean => stamp > now + TOLERATED_LEAD_MS;
