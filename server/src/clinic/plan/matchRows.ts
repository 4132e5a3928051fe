import { randomUUID } from 'node:crypto';
import { scheduleInEnglish } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { SLOTS, type Task } from '@protocol/core/records';
import { at, refusal } from '../staffFile';
import type { Dialogue } from './dialogue';
import { liveVersion, type PlanDraft } from './draft';
import type { TypedDays } from './spellings';
import type { Named } from './typedTask';

/** One dose from one day, as staff gave it. */
export interface Row extends Named {
  title: string;
  /** Today, if left out. */
  from?: LocalDate;
  /** No first day could be given, or none was, so a later start and the coming steps stay. */
  keepsDates?: boolean;
  /** Where it came from, such as "Line 4". The doses of one line share it. */
  place?: string;
}

export interface Assigning {
  draft: PlanDraft;
  dialogue: Dialogue;
  /** The rows are a whole plan, so they are all the steps of the tasks that they name. */
  isWhole: boolean;
  stopOthers?: boolean;
}

export interface Matches {
  /** Each dose's rows, in order. */
  rowsOf: Map<string, Row[]>;
  /** Doses that a later step leaves out, and that stop then. */
  stops: Map<string, LocalDate>;
}

export const daysText = (days?: TypedDays | Task): string => (days ? scheduleInEnglish(days as Task) : 'daily');

const slotsText = (doses: readonly { slot?: string }[]): string =>
  [...new Set(doses.map(({ slot = 'morning' }) => slot))].join(' and ');

/** Monday and then Thursday is less likely a taper than two doses. */
const shareNoWeekday = (a?: TypedDays, b?: TypedDays): boolean =>
  Boolean(a && b && !a.repeatDays.some((day) => b.repeatDays.includes(day)));

/** An undated row is the start of a taper, and is over once its next step has come. */
const withoutEndedStarts = ({ draft, dialogue }: Assigning, rows: readonly Row[], isNew: boolean): Row[] =>
  rows.filter((row) => {
    const follows = ({ from, slot, days }: Row): boolean =>
      Boolean(from && from <= draft.today) && slot === row.slot && !shareNoWeekday(days, row.days);
    const next = row.from ? undefined : rows.find(follows);
    if (next && isNew) {
      dialogue.notes.add(`${row.place} is left out, since ${row.title} has a newer step from ${next.from}`);
    }
    return !next;
  });

const refuseRepeats = (rows: readonly Row[]): void =>
  rows.forEach((row, index) => {
    const isRepeat = (other: Row): boolean =>
      other.place !== row.place &&
      other.slot === row.slot &&
      daysText(other.days) === daysText(row.days) &&
      !(other.reminderTimes?.length && row.reminderTimes?.length && other.reminderTimes[0] !== row.reminderTimes[0]);
    const earlier = rows.slice(0, index).find(isRepeat);
    at(row.place, () => {
      if (earlier) {
        throw refusal(`title: ${earlier.place} has the same title, slot, days and first day`);
      }
    });
  });

/** Says which dose each row of one title is about. `taskIds` are the stored doses with that title. */
export const matchRows = (job: Assigning, allRows: readonly Row[], taskIds: readonly string[]): Matches => {
  const { draft, dialogue, isWhole } = job;
  const { rowsOf, stops }: Matches = { rowsOf: new Map(), stops: new Map() };
  const dayOf = ({ from = draft.today }: Row): LocalDate => from;
  const rows = withoutEndedStarts(job, allRows, taskIds.length === 0);

  for (const date of new Set(rows.map(dayOf).sort())) {
    const unmatched = new Set(rows.filter((row) => dayOf(row) === date));
    refuseRepeats([...unmatched]);
    const [{ title }] = [...unmatched] as [Row];
    const stored = (id: string): Task | undefined => liveVersion(draft.stored.get(id), date);
    const lastRows = new Map([...rowsOf].map(([id, given]) => [id, given.at(-1)]));
    /** How a dose is known on this date: by its last row, and as it is stored. */
    const looksOf = (id: string): { slot?: string; days: string }[] => {
      const [row, task] = [lastRows.get(id), stored(id)];
      return [
        ...(row ? [{ slot: row.slot ?? task?.slot ?? 'morning', days: daysText(row.days ?? task) }] : []),
        ...(task ? [{ slot: task.slot, days: daysText(task) }] : []),
      ];
    };
    const free = new Set([...taskIds, ...rowsOf.keys()].filter((id) => looksOf(id).length > 0 && !stops.has(id)));
    const claim = (row: Row, id: string): void => {
      rowsOf.set(id, [...(rowsOf.get(id) ?? []), row]);
      unmatched.delete(row);
      free.delete(id);
    };
    const claimWhere = (fits: (row: Row, id: string) => boolean): void =>
      unmatched.forEach((row) => {
        const id = [...free].find((each) => fits(row, each));
        return id && claim(row, id);
      });
    const slotsInUse = (row: Row): Set<string | undefined> =>
      new Set([...free].filter((id) => onDays(row, id)).map((id) => looksOf(id)[0]?.slot));
    const isOnly = free.size === 1;
    const inSlot = ({ slot }: Row, id: string): boolean =>
      (!slot && isOnly) || looksOf(id).some((look) => look.slot === (slot ?? 'morning'));
    const onDays = ({ days }: Row, id: string): boolean =>
      !days || looksOf(id).some((look) => look.days === daysText(days));
    const mayReplaceDays = (row: Row, id: string): boolean => {
      const [was, is] = [looksOf(id)[0]?.days, daysText(row.days)];
      const labels = { replace: `The days become: ${is}`, 'second-dose': `Keep both: ${was}, and ${is}` };
      const isStep = isWhole && !shareNoWeekday(lastRows.get(id)?.days, row.days);
      return isStep || dialogue.ask(title, `${title} is already due on other days (${was}).`, labels) !== 'second-dose';
    };
    const atSameTime = ({ reminderTimes: [time] = [] }: Row, id: string): boolean =>
      Boolean(time) && time === (lastRows.get(id)?.reminderTimes ?? stored(id)?.reminderTimes)?.[0];
    const unclear = [...unmatched].find((row) => !row.slot && slotsInUse(row).size > 1);
    if (unclear) {
      const slots = SLOTS.filter((slot) => slotsInUse(unclear).has(slot)).join(', ');
      at(unclear.place, () => {
        throw refusal(`slot: ${title} has several doses. Name the slot of one, or "${slots}" for all`);
      });
    }
    claimWhere((row, id) => inSlot(row, id) && onDays(row, id) && atSameTime(row, id));
    claimWhere((row, id) => inSlot(row, id) && onDays(row, id));
    claimWhere((row, id) => inSlot(row, id) && mayReplaceDays(row, id));

    const hasLaterRow = (id: string): boolean => rows.some((row) => dayOf(row) > date && inSlot(row, id));
    const isStoredAsEnded = (id: string): boolean => draft.stored.has(id) && !stored(id);
    const leftOut = [...free].filter(
      (id) => !isStoredAsEnded(id) && !hasLaterRow(id) && ![...unmatched].some((row) => inSlot(row, id)),
    );
    const oldSlots = (ids: string[]): string => slotsText(ids.flatMap((id) => looksOf(id).slice(0, 1)));
    const when = date > draft.today ? ` from ${date}` : '';
    if (unmatched.size > 0 && leftOut.length > 0) {
      const [was, is] = [oldSlots(leftOut), slotsText([...unmatched])];
      const answer =
        job.stopOthers && lastRows.size === 0
          ? 'move'
          : dialogue.ask(title, `${title} is in the ${was} routine, and is now given for the ${is} routine${when}.`, {
              move: `It moves to the ${is} routine`,
              'second-dose': `It is another dose, and the ${was} dose goes on`,
            });
      if (answer !== 'second-dose') {
        claimWhere((_row, id) => leftOut.includes(id));
        leftOut.filter((id) => free.has(id)).forEach((id) => stops.set(id, date));
      }
    } else {
      // "Morning, Evening" and later "Morning" may be a step down to one dose, or a step of the morning's alone.
      const placesGoingOn = [...lastRows].flatMap(([id, row]) => (free.has(id) ? [] : (row?.place ?? [])));
      const dropped = leftOut.filter((id) => placesGoingOn.includes(lastRows.get(id)?.place ?? ''));
      const was = oldSlots(dropped);
      const labels = { replace: `The ${was} dose stops then`, 'second-dose': `The ${was} dose goes on` };
      if (dropped.length > 0 && dialogue.ask(title, `${title} has no ${was} dose${when}.`, labels) === 'replace') {
        dropped.forEach((id) => stops.set(id, date));
      }
    }

    for (const row of unmatched) {
      const ended = taskIds.filter((id) => !rowsOf.has(id) && !stored(id));
      const sameSlot = ended.findLast((id) => draft.stored.get(id)?.at(-1)?.slot === row.slot);
      const isAllOver = ended.length === taskIds.length || !row.slot;
      claim(row, sameSlot ?? (isAllOver ? ended.at(-1) : undefined) ?? randomUUID());
    }
  }
  return { rowsOf, stops };
};
