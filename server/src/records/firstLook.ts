import { setImmediate } from 'node:timers/promises';
import { dateAt, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { LIMITS, type Collection } from '@protocol/core/records';
import type { RecordStore } from './recordStore';
import type { SentRow } from './storedRows';

// This week and the evening before it, in any zone.
const RECENT_DAYS = 10;

/** What Today and the safety advice read, and how many days back. */
const NEEDED: [Collection, days?: number][] = [
  ['profile'],
  ['tasks'],
  ['absences'],
  ['targets'],
  ['care-team'],
  ['completions', RECENT_DAYS],
  ['meals', RECENT_DAYS],
  ['readings', RECENT_DAYS],
  // An as-needed item shows its last taking of 90 days.
  ['takings', RECENT_DAYS + 90],
];

/**
 * The plan and the last few days, for a new device to work with while its history follows in the usual order.
 * Undefined if that alone is more than `limit` rows.
 */
export const firstLook = async (
  records: RecordStore,
  limit: number,
  now: number,
): Promise<{ rows: SentRow[]; completeFrom: LocalDate } | undefined> => {
  const today = dateAt(now, 'UTC');
  const rows: SentRow[] = [];
  for (const [collection, days] of NEEDED) {
    const range = days === undefined ? undefined : { from: shiftDate(today, -days), to: LIMITS.lastDate };
    for (const row of await records.liveRows(collection, range, limit + 1 - rows.length)) {
      rows.push({ ...row, collection });
    }
    // Other patients get their turns between reads.
    await setImmediate();
  }
  return rows.length > limit ? undefined : { rows, completeFrom: shiftDate(today, -RECENT_DAYS) };
};
