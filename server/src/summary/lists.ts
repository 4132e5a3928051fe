import { earlierDate, type LocalDate } from '@protocol/core/calendar';
import { compareText, compareWords } from '@protocol/core/order';
import { planChangesIn } from '@protocol/core/progress';
import { levelIn, shownUnit } from '@protocol/core/readings';
import { SLOTS, type Absence, type Task, type Unit } from '@protocol/core/records';
import { everyDateLines, mostInADay, spanLines } from './dateLists';
import type { Flag } from './gatherReadings';
import type { Summary } from './gatherSummary';
import type { Occasions } from './gatherTasks';
import { MOST_DATES, MOST_ROWS } from './limits';
import { INK, quiet, type Cell, type Columns, type Sheet } from './pdf/sheet';
import {
  absenceDatesText,
  absenceText,
  capitalised,
  changeLines,
  countText,
  dateText,
  isAsNeeded,
  levelText,
  taskText,
} from './wording';

export const FLAG_COLUMNS = { When: 100, Reading: 104, Level: 106, Note: 190 };

const FLAGS_ON_FIRST_PAGE = 3;
const NOTE_CHARACTERS_ON_FIRST_PAGE = 240;

export const flagRow = ({ reading, level, cause }: Flag, glucoseUnit: Unit): Cell[] => {
  const unit = shownUnit(reading.type, glucoseUnit);
  const value = `${levelText(levelIn(reading, glucoseUnit), unit)}${reading.value === null ? '' : ` ${unit}`}`;
  const isUrgent = level === 'urgent';
  return [
    `${dateText(reading.measuredAt)}, ${reading.measuredAt.slice(11, 16)}`,
    `${reading.type === 'ketone' ? 'Ketones' : 'Glucose'} ${value}`,
    {
      text: `${capitalised(level)}: ${cause.replace(/-/g, ' ')}`,
      isBold: isUrgent,
      color: isUrgent ? INK.alert : INK.text,
    },
    reading.note ?? '',
  ];
};

/** The gravest few. A note that would push the rest of page one off it waits for the full list. */
export const firstFlags = ({ readings: { flags } }: Summary): { flags: Flag[]; areAll: boolean } => {
  let room = NOTE_CHARACTERS_ON_FIRST_PAGE;
  const first = flags.slice(0, FLAGS_ON_FIRST_PAGE).map((flag) => {
    const length = flag.reading.note?.length ?? 0;
    if (length > room) return { ...flag, reading: { ...flag.reading, note: 'See “All flagged readings”' } };
    room -= length;
    return flag;
  });
  return { flags: first, areAll: flags.every((flag, index) => flag === first[index]) };
};

/** Those that touch the period, oldest first. */
export const absencesIn = ({ tasks: { absences }, range }: Summary): Absence[] =>
  absences
    .filter(({ from, to }) => from <= range.to && (!to || to >= range.from))
    .sort((a, b) => compareText(a.from, b.from));

const taskCell = (task: Task): Cell => `${taskText(task)}${isAsNeeded(task) ? '' : ` (${task.slot})`}`;

const datesWriterFor = (list: readonly Occasions[]): ((dates: readonly LocalDate[]) => string[]) =>
  list.reduce((sum, { dates }) => sum + dates.length, 0) <= MOST_DATES ? everyDateLines : spanLines;

export const addLists = (sheet: Sheet, summary: Summary): void => {
  const { tasks, readings, range, glucoseUnit } = summary;
  const addList = <Entry>(
    title: string,
    columns: Columns,
    entries: readonly Entry[],
    rowOf: (entry: Entry) => Cell[],
    total = entries.length,
  ): void => {
    if (entries.length === 0) return;
    const shown = entries.slice(0, MOST_ROWS);
    sheet.heading(title);
    sheet.table(columns, shown.map(rowOf));
    if (shown.length < total) {
      sheet.paragraph(`${countText(total - shown.length)} more are left out. Choose a shorter period to list them.`, {
        isBold: true,
      });
    }
  };

  const [takenOn, skippedOn] = [datesWriterFor(tasks.takings), datesWriterFor(tasks.skips)];
  addList('As-needed use', { Item: 170, Times: 44, 'Most in a day': 70, When: 216 }, tasks.takings, (use) => [
    taskText(use.task),
    countText(use.dates.length),
    countText(mostInADay(use.dates)),
    takenOn(use.dates),
  ]);

  // A reason says more than a bare skip does.
  const skips = [...tasks.skips].sort(
    (a, b) =>
      Number(!a.reason) - Number(!b.reason) ||
      compareWords(a.task.title, b.task.title) ||
      SLOTS.indexOf(a.task.slot) - SLOTS.indexOf(b.task.slot),
  );
  addList('Skips and their reasons', { Item: 170, Reason: 110, Times: 36, When: 184 }, skips, (skip) => [
    taskCell(skip.task),
    skip.reason || quiet('None given'),
    countText(skip.dates.length),
    skippedOn(skip.dates),
  ]);

  const changes = planChangesIn(tasks.plan, { ...range, to: earlierDate(range.to, tasks.today) })
    .filter(({ type, date }) => type !== 'finished' || date < tasks.today)
    .sort((a, b) => compareText(b.date, a.date));
  addList('Changes to the plan', { Date: 72, Item: 170, Change: 212, By: 46 }, changes, (change) => [
    dateText(change.date),
    taskCell(change.task),
    changeLines(change),
    change.task.source === 'assigned' ? 'Clinic' : 'Patient',
  ]);

  addList('Days away', { When: 170, Reason: 90, Note: 240 }, absencesIn(summary), (absence) => [
    capitalised(absenceDatesText(absence)),
    absenceText(absence),
    absence.note ?? '',
  ]);

  const { urgent, retest } = readings.flagCounts;
  const flags = firstFlags(summary).areAll ? [] : readings.flags;
  addList('All flagged readings', FLAG_COLUMNS, flags, (flag) => flagRow(flag, glucoseUnit), urgent + retest);
};
