import { groupItems, standingOf, type TaskStanding } from '@protocol/core/adherence';
import { isWithin } from '@protocol/core/calendar';
import { compareWords } from '@protocol/core/order';
import { currentPlanOn, type PlannedDose } from '@protocol/core/progress';
import type { Task } from '@protocol/core/records';
import type { Summary } from './gatherSummary';
import type { TaskFigures } from './gatherTasks';
import { INK, PAGE, quiet, type Cell, type Sheet, type Words } from './pdf/sheet';
import { isolated } from './pdf/typesetting';
import {
  capitalised,
  changeLines,
  countText,
  dateText,
  isAsNeeded,
  shareText,
  standingText,
  taskText,
  timingText,
} from './wording';

const COLUMNS = { Item: 140, 'Dose and time': 98, Schedule: 88, Started: 70, 'Done in this period': 104 };

const KINDS = { supplement: 'Supplements', routine: 'Routines' };

/** Several times are named as reminders, so that they do not read as several doses. */
const timeText = (task: Task): string => {
  const times = `${task.reminderTimes.length > 1 ? 'reminders at ' : ''}${task.reminderTimes.join(', ')}`;
  return isAsNeeded(task) ? '' : [capitalised(task.slot), times].filter(Boolean).join(', ');
};

/** Each title and amount that the task had in the period has its own count. */
const doneCell = (task: Task, { amounts, takings }: TaskFigures): Words[] => {
  const own = [...(amounts.get(task.taskId)?.values() ?? [])];
  const lines = own.flatMap((amount): Words[] => {
    const isRenamed = own.some(({ title }) => title !== task.title);
    const isAsNow = own.length === 1 && taskText(amount) === taskText(task);
    const label = isRenamed ? taskText(amount) : isolated(amount.dose || 'No dose');
    return [...(isAsNow ? [] : [quiet(`${label}:`)]), shareText(amount)];
  });
  const taken = takings.reduce((sum, each) => sum + (each.task.taskId === task.taskId ? each.dates.length : 0), 0);
  if (taken > 0) return [...lines, `Taken ${countText(taken, 'time')}`];
  return lines.length > 0 ? lines : [quiet(isAsNeeded(task) ? 'Not taken' : 'Nothing to count')];
};

const itemCell = ({ title, instructions, source }: Task): Words[] => [
  { text: title, isBold: true },
  instructions ?? '',
  quiet(source === 'custom' ? 'Added by the patient' : ''),
];

const byTitle = <Entry extends TaskStanding>(entries: readonly Entry[]): [Entry, ...Entry[]][] =>
  groupItems(entries).sort(([a], [b]) => compareWords(a.task.title, b.task.title));

/** The first of an item's doses names it in full. */
const nameCell = (task: Task, index: number, doses: readonly TaskStanding[]): Cell =>
  index === 0 || task.instructions !== doses[0]?.task.instructions || task.title !== doses[0]?.task.title
    ? itemCell(task)
    : quiet(`${isolated(task.title)}, dose ${index + 1} of ${doses.length}`);

const currentRow =
  (tasks: TaskFigures) =>
  (dose: PlannedDose, index: number, doses: PlannedDose[]): Cell[] => {
    const { task, standing, startedOn, doseSince, steps, nextDue } = dose;
    return [
      nameCell(task, index, doses),
      [task.dose ?? '', timeText(task)],
      [
        capitalised(timingText(task)),
        quiet(nextDue ? `Next: ${dateText(nextDue)}` : ''),
        ...steps.map((step) => ({
          text: `From ${dateText(step.date)}. ${changeLines(step).join('; ')}`,
          size: 8,
          color: INK.data,
        })),
      ],
      standing === 'upcoming'
        ? { text: standingText(dose), isBold: true }
        : [dateText(startedOn), quiet(doseSince ? `This dose since ${dateText(doseSince)}` : '')],
      doneCell(task, tasks),
    ];
  };

const addEnded = (sheet: Sheet, { tasks, range }: Summary): void => {
  const ended = [...tasks.plan.values()]
    .flatMap((versions) => standingOf(versions, tasks.today) ?? [])
    .filter(({ standing, task, date }) => {
      if (standing === 'active' || standing === 'upcoming') return false;
      return standing === 'paused' || isWithin(date, range) || tasks.amounts.has(task.taskId);
    });
  if (ended.length === 0) return;
  sheet.heading('Paused, stopped or finished');
  sheet.table(
    { Item: 140, 'Dose and time': 98, Status: 158, 'Done in this period': 104 },
    byTitle(ended).flatMap((doses) =>
      doses.map((dose, index) => [
        nameCell(dose.task, index, doses),
        [dose.task.dose ?? '', timeText(dose.task)],
        standingText(dose),
        doneCell(dose.task, tasks),
      ]),
    ),
  );
};

/** The whole plan as it stands today. It starts a page, unless the first is mostly empty. */
export const addPlan = (sheet: Sheet, summary: Summary): void => {
  const { tasks } = summary;
  const current = currentPlanOn(tasks.plan, tasks.today).filter(({ standing }) => standing !== 'paused');
  sheet.heading(
    `Current plan, on ${dateText(tasks.today)}`,
    current.length > 0 ? (PAGE.bottom - PAGE.top) / 2 : undefined,
  );
  if (current.length === 0) sheet.paragraph('There is nothing in the plan.');
  else sheet.remark('“Done in this period” leaves out days away, and what is still to do today.');
  for (const [kind, title] of Object.entries(KINDS)) {
    const items = byTitle(current.filter(({ task }) => task.kind === kind));
    if (items.length > 0) {
      sheet.subheading(`${title} (${items.length})`);
      sheet.table(
        COLUMNS,
        items.flatMap((doses) => doses.map(currentRow(tasks))),
      );
    }
  }
  addEnded(sheet, summary);
};
