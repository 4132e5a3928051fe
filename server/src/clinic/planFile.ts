import type { LocalDate } from '@protocol/core/calendar';
import {
  dateInOrder,
  isAmbiguousDate,
  provenDateOrder,
  readDateSpelling,
  readTable,
  type DateOrder,
} from '@protocol/core/csv';
import type { Assignment } from './assignments';
import { parseTypedTask } from './typedTask';

const COLUMNS = {
  title: ['title', 'task', 'name', 'task name', 'task title'],
  kind: ['kind', 'type'],
  dose: ['dose', 'dosage', 'amount'],
  slot: ['slot', 'routine', 'time of day', 'when'],
  days: ['days', 'day', 'repeat', 'repeat days', 'repeatdays', 'weekdays', 'frequency'],
  reminders: ['reminders', 'reminder', 'reminder times', 'reminder time', 'remindertimes', 'times', 'time'],
  from: ['from', 'start', 'starts', 'start date', 'first day', 'date'],
  notes: ['notes', 'note', 'comment', 'comments', 'remarks'],
};

export const parseDate = (field: string, text: string, order?: DateOrder): LocalDate => {
  const spelled = readDateSpelling(text);
  const date = spelled && dateInOrder(spelled, order);
  if (!date) {
    const problem = spelled && isAmbiguousDate(spelled) ? 'could be day or month first' : 'is not a date';
    throw new Error(`${field}: "${text}" ${problem}. Write it as YYYY-MM-DD`);
  }
  return date;
};

/** Throws at the first bad row, and names its line. */
export const readPlanFile = (text: string, dateOrder?: DateOrder): Assignment[] => {
  const table = readTable(text, COLUMNS);
  if (!table.has('title')) {
    throw new Error('The file has no Title column. Save it as "CSV UTF-8", with a row of headings');
  }
  // A misspelt Days heading would otherwise make every task daily without a word.
  const stray = table.headings.find(
    ({ title, column }, place) =>
      title && column !== 'notes' && (!column || table.headings.findIndex((each) => each.column === column) < place),
  );
  if (stray) {
    throw new Error(`The column "${stray.title}" is unknown or repeated. Use ${Object.keys(COLUMNS).join(', ')}`);
  }
  // A row of dashes or other marks is decoration, not a task.
  const rows = [...table.rows()].filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
  if (rows.length === 0) {
    throw new Error('The file has no tasks');
  }
  const order = dateOrder ?? provenDateOrder(rows.map(({ get }) => readDateSpelling(get('from'))));
  return rows.map(({ line, cells, get, hasExtraCells }) => {
    try {
      if (hasExtraCells) {
        throw new Error('There are more cells than headings. Put quotes around a cell that holds a comma');
      }
      if (cells.some((cell) => cell.includes('\uFFFD'))) {
        throw new Error('Some letters cannot be read. Save the file as "CSV UTF-8"');
      }
      const fields = ['title', 'kind', 'dose', 'slot', 'days', 'reminders'] as const;
      const details = parseTypedTask(Object.fromEntries(fields.map((field) => [field, get(field)])));
      return { line, details, from: get('from') ? parseDate('from', get('from'), order) : undefined };
    } catch (error) {
      throw new Error(`Line ${line}: ${(error as Error).message}`);
    }
  });
};
