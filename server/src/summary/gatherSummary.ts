import { adherenceIn, type Adherence } from '@protocol/core/adherence';
import {
  dateOf,
  earlierDate,
  instantOf,
  isWithin,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '@protocol/core/calendar';
import { planChangesIn, slipsIn, type PlanChange, type Slip } from '@protocol/core/progress';
import { ADVICE_WINDOW_MS, adviceFor, newestFirst, type Advice } from '@protocol/core/readings';
import {
  DEFAULT_TARGETS,
  TARGETS_ID,
  type Profile,
  type Reading,
  type Targets,
  type Task,
} from '@protocol/core/records';
import { readAdherenceInputs } from '../records/adherenceInputs';
import type { RecordStore } from '../records/recordStore';
import { recordOfRow } from '../records/storedRows';

export interface Flag extends Advice {
  reading: Reading;
}

export interface Summary {
  profile: Profile;
  range: DateRange;
  today: LocalDate;
  targets: Targets;
  adherence: Adherence;
  /** Lowest share first. */
  slips: Slip<Task>[];
  /** Newest first. */
  planChanges: PlanChange[];
  /** Finger-stick readings, newest first. */
  readings: Reading[];
  /** Urgent ones first, then newest first. */
  flags: Flag[];
}

const slotOf = ({ measuredAt }: Reading): number => Math.floor(instantOf(measuredAt) / ADVICE_WINDOW_MS);

/** Each reading is compared only with those near it in time, so that years of them take no longer per reading. */
const flagsAmong = (readings: readonly Reading[], targets: Targets): Flag[] => {
  const slots = new Map<number, Reading[]>();
  for (const reading of readings) {
    const slot = slots.get(slotOf(reading)) ?? [];
    slot.push(reading);
    slots.set(slotOf(reading), slot);
  }
  const flags = [...slots].flatMap(([slot, inSlot]) => {
    const near = [slot - 1, slot, slot + 1].flatMap((other) => slots.get(other) ?? []);
    return inSlot.flatMap((reading) => {
      // Ketones that are high only beside high glucose flag themselves, so glucose is judged alone.
      const advice = adviceFor(reading, reading.type === 'ketone' ? near : [], targets);
      return advice ? [{ ...advice, reading }] : [];
    });
  });
  return flags.sort((a, b) => Number(b.level === 'urgent') - Number(a.level === 'urgent'));
};

export const gatherSummary = async (records: RecordStore, range: DateRange, now: number): Promise<Summary> => {
  const { plan, marks, today } = await readAdherenceInputs(records, range, now);
  const targets = (await records.get('targets', TARGETS_ID)) ?? DEFAULT_TARGETS;
  // A reading just outside the range can raise the level of one inside it.
  const rows = await records.liveRows('readings', { from: shiftDate(range.from, -1), to: shiftDate(range.to, 1) });
  const around = newestFirst(rows.map((row) => recordOfRow('readings', row)));
  const isInside = ({ measuredAt }: Reading): boolean => isWithin(dateOf(measuredAt), range);
  const past = { from: range.from, to: earlierDate(range.to, today) };
  return {
    profile: await records.profile(),
    range,
    today,
    targets,
    adherence: adherenceIn(plan, marks, range, today),
    slips: past.from <= past.to ? slipsIn(plan, marks, past).byTask.filter(({ done, due }) => done < due) : [],
    planChanges: planChangesIn(plan, range).reverse(),
    readings: around.filter(isInside),
    flags: flagsAmong(around, targets).filter(({ reading }) => isInside(reading)),
  };
};
