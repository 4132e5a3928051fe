import type { ClockTime, LocalDate } from '../calendar';
import { isAmbiguousDate, plainName, provenDateOrder, type DateOrder } from '../csv';
import { allowedRange, isInRange, LIMITS, UNITS, type Unit } from '../records';
import { isThinProof } from './dateOrders';
import type { Entry } from './entries';
import { examplesOf, inEitherHalf, pastNoon } from './halvesOfDay';
import type { CellDate } from './cellDates';
import type { MeterFileAnswers, Question, TimeSlot } from './types';
import type { ValueColumn } from './valueColumns';
import { datesOfRows } from './years';

/** What the cells leave open, as the file proves it or a person answered. */
export interface Settled {
  order: DateOrder | undefined;
  /** Those of the entries. */
  days: (LocalDate | undefined)[];
  units: Map<ValueColumn, Unit>;
  /** The entries that stand below a later time of their day. */
  outOfTurn: Set<Entry>;
  /** The entries that the answer about the half of the day applies to. */
  eitherHalf: Set<Entry>;
  /** Those that were needed. The times are by their slots' names. */
  answers: MeterFileAnswers;
}

export const isSupportedDate = (date: LocalDate | undefined): date is LocalDate =>
  date !== undefined && date >= LIMITS.firstDate && date <= LIMITS.lastDate;

/** The one unit that some values need and none rules out. */
const provenUnit = (entries: readonly Entry[]): Unit | undefined => {
  const fits = (value: number | null, unit: Unit): boolean =>
    value !== null && isInRange(value, allowedRange('glucose', unit));
  const needed = UNITS.filter((unit) =>
    entries.some(({ value }) => UNITS.every((other) => fits(value, other) === (other === unit))),
  );
  return needed.length === 1 ? needed[0] : undefined;
};

const slotsOf = (entries: readonly Entry[]): TimeSlot[] => {
  const slots = new Map<string, Set<string>>();
  for (const { when, source } of entries) {
    if (when.slot !== undefined && when.date) {
      slots.set(when.slot, (slots.get(when.slot) ?? new Set<string>()).add(source.column.name));
    }
  }
  return [...slots].map(([name, columns]) => ({ name, columns: [...columns] }));
};

const timeFor = (slot: TimeSlot, slots: readonly TimeSlot[], times: Record<string, ClockTime>): string | undefined => {
  const byName = new Map(Object.entries(times).map(([name, time]) => [plainName(name), time]));
  const own = slot.columns.filter((name) => slots.every((other) => other === slot || !other.columns.includes(name)));
  return [slot.name, ...own].map((name) => byName.get(plainName(name))).find(Boolean);
};

/** An answer comes before the file's proof, and that before an answer recalled from another file. */
export const settle = (
  entries: readonly Entry[],
  dates: readonly CellDate[],
  given: MeterFileAnswers,
  recalled: MeterFileAnswers,
): Settled | Question => {
  const answers: MeterFileAnswers = {};

  const possible = provenDateOrder(dates);
  const proven = possible && !isThinProof(dates, possible) ? possible : undefined;
  // Thin proof is still reason enough not to recall the opposite.
  const recalledOrder = possible && possible !== recalled.dateOrder ? undefined : recalled.dateOrder;
  const ambiguous = entries.find(({ when: { date } }) => date && isAmbiguousDate(date) && isSupportedDate(date.dmy));
  const order = given.dateOrder ?? proven ?? (ambiguous && recalledOrder);
  if (!order && ambiguous) {
    const { dmy = '', mdy = '', hasYear } = ambiguous.when.date as CellDate;
    return { about: 'dateOrder', line: ambiguous.line, text: ambiguous.when.text, dates: { dmy, mdy }, hasYear };
  }
  answers.dateOrder = order === proven ? undefined : order;

  const first = entries.find(({ when }) => when.date);
  if (first && !first.when.date?.hasYear) {
    if (!given.year) {
      return { about: 'year', line: first.line, text: first.when.text };
    }
    answers.year = given.year;
  }

  const slots = slotsOf(entries);
  if (slots.length > 0) {
    const forAll = slots.length === 1 ? given.times?.[''] : undefined;
    const times = slots.map((slot) => [slot.name, timeFor(slot, slots, given.times ?? recalled.times ?? {}) ?? forAll]);
    if (times.some(([, time]) => !time)) {
      return { about: 'times', slots };
    }
    answers.times = Object.fromEntries(times);
  }

  const days = datesOfRows(
    entries.map(({ when }) => when.date),
    order,
    answers.year,
  );
  const outOfTurn = pastNoon(entries, days);
  const eitherHalf = inEitherHalf(
    entries.filter(({ when }) => when.date),
    outOfTurn.size > 0,
  );
  const [unclear] = eitherHalf;
  if (unclear) {
    // A log of mornings may since have gained evenings.
    answers.halfOfDay = given.halfOfDay ?? (outOfTurn.size > 0 ? undefined : recalled.halfOfDay);
    if (!answers.halfOfDay) {
      return { about: 'halfOfDay', line: unclear.line, text: unclear.when.text, examples: examplesOf(eitherHalf) };
    }
  }

  const units = new Map<ValueColumn, Unit>();
  const unitless = entries.filter(({ unit, value }) => !unit && value !== null);
  for (const source of new Set(unitless.map((entry) => entry.source))) {
    const ofColumn = unitless.filter((entry) => entry.source === source);
    const shown = provenUnit(ofColumn) ?? provenUnit(unitless);
    const unit = given.unit ?? shown ?? recalled.unit;
    if (!unit) {
      const [{ line, text }] = ofColumn as [Entry];
      return { about: 'unit', line, text };
    }
    units.set(source, unit);
    answers.unit = unit === shown ? answers.unit : unit;
  }
  return { order, days, units, outOfTurn, eitherHalf, answers };
};
