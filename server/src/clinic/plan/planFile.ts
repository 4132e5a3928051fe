import { provenDateOrder, readDateSpelling, type DateOrder } from '@protocol/core/csv';
import { at, readStaffFile, refusal } from '../staffFile';
import { daysText, type Row } from './matchRows';
import { parseDate, slotNamed } from './spellings';
import { readTypedTask, titleKey } from './typedTask';

const COLUMNS = {
  title: ['title', 'task', 'name', 'task name', 'task title', 'supplement', 'supplement name', 'item'],
  kind: ['kind', 'type'],
  dose: ['dose', 'dosage', 'amount'],
  slot: ['slot', 'slots', 'routine', 'time of day', 'when'],
  days: ['days', 'day', 'repeat', 'repeat days', 'repeatdays', 'weekdays', 'frequency', 'schedule'],
  reminders: ['reminders', 'reminder', 'reminder times', 'reminder time', 'remindertimes', 'times', 'time'],
  doses: ['doses', 'doses a day', 'doses per day'],
  from: ['from', 'start', 'starts', 'start date', 'first day', 'date'],
  until: ['until', 'end', 'ends', 'end date', 'last day', 'through', 'duration'],
  instructions: ['instructions', 'instruction', 'directions'],
  'staff notes': [/^(staff|internal) (notes?|comments?)$/],
  notes: ['notes', 'note', 'comment', 'comments', 'remarks'],
};

const TYPED = ['title', 'kind', 'dose', 'slot', 'days', 'reminders', 'doses', 'until', 'instructions'] as const;

/** Rows with one title, the same days and one first day are one item, so what it shares may be written once. */
const asItems = (rows: readonly Row[]): Row[] => {
  const keyOf = ({ title, days, from }: Row): string => JSON.stringify([titleKey(title), daysText(days), from]);
  const leads = new Map<string, Row>();
  for (const row of rows) {
    const lead = leads.get(keyOf(row)) ?? row;
    const clash =
      (row.instructions && lead.instructions && row.instructions !== lead.instructions && 'instructions') ||
      (row.until !== lead.until && 'until');
    if (clash) {
      throw refusal(
        `${row.place}: ${clash}: ${lead.place} is the same task, and its doses share this. Write the same in both`,
      );
    }
    const kind = lead.kind ?? row.kind ?? (row.dose ? 'supplement' : undefined);
    leads.set(keyOf(row), { ...lead, kind, instructions: lead.instructions || row.instructions });
  }
  return rows.map((row) => {
    const { kind, instructions } = leads.get(keyOf(row)) ?? row;
    return { ...row, kind: row.kind ?? kind, instructions };
  });
};

/** Throws at the first bad row, and names its line. */
export const readPlanFile = (text: string, dateOrder?: DateOrder): Row[] => {
  const { table, rows } = readStaffFile(text, COLUMNS, { column: 'title', heading: 'Title', mostRows: 1000 });
  const { headings } = table;
  // A misspelt Days heading would otherwise make every task daily without a word.
  const stray = headings.find(
    ({ title, column }, place) =>
      title && !column?.endsWith('notes') && (!column || headings.findIndex((each) => each.column === column) < place),
  );
  if (stray) {
    const known = Object.keys(COLUMNS).slice(0, -1).join(', ');
    throw refusal(`The column "${stray.title}" is unknown or repeated. Use ${known}`);
  }
  const notes = headings.find(({ column }, place) => column === 'notes' && rows.some(({ cells }) => cells[place]));
  if (notes) {
    throw refusal(
      `The column "${notes.title}" has text. Rename it "Instructions" if the patient is to read it, or "Staff notes", which is ignored`,
    );
  }
  const dates = rows.flatMap(({ get }) => [get('from'), get('until')]);
  const order = dateOrder ?? provenDateOrder(dates.map(readDateSpelling));
  const doses = rows.flatMap(({ line, get, cells }) =>
    at(`Line ${line}`, () => {
      // The rows below such a heading would all go to the morning.
      if (slotNamed(get('title')) && cells.filter((cell) => cell.trim()).length === 1) {
        throw refusal(`"${get('title')}" looks like a heading. Give each task its own Slot, and remove any heading`);
      }
      const typed = Object.fromEntries(TYPED.filter(table.has).map((field) => [field, get(field)]));
      const from = get('from') ? parseDate('from', get('from'), order) : undefined;
      return readTypedTask(typed, order).map((named) => ({
        ...named,
        title: named.title ?? '',
        from,
        keepsDates: !table.has('from'),
        place: `Line ${line}`,
      }));
    }),
  );
  return asItems(doses);
};
