import { z } from 'zod';
import type { Fields, Row } from './rows';

/** Rows by column, so that each field's name stands once. It also compresses far better than row by row. */
export const tableSchema = z.object({
  ids: z.array(z.string()),
  stampSteps: z.array(z.int()).describe('Each stamp less the one before it'),
  deleted: z.array(z.int()).describe('The places of the delete markers'),
  columns: z
    .record(z.string(), z.array(z.unknown()))
    .describe("By field name, each row's value. Null, or a column that has ended, means that the row has none"),
});

export type Table = z.output<typeof tableSchema>;

export type TableRow = Omit<Row, 'collection'>;

export const toTable = (rows: Iterable<TableRow>): Table => {
  const table: Table = { ids: [], stampSteps: [], deleted: [], columns: {} };
  let lastStamp = 0;
  for (const { id, stamp, fields } of rows) {
    const place = table.ids.push(id) - 1;
    table.stampSteps.push(stamp - lastStamp);
    lastStamp = stamp;
    if (!fields) {
      table.deleted.push(place);
    }
    for (const name in fields) {
      const column = (table.columns[name] ??= []);
      while (column.length < place) {
        column.push(null);
      }
      column.push(fields[name]);
    }
  }
  return table;
};

export const forEachInTable = (
  { ids, stampSteps, deleted, columns }: Table,
  visit: (id: string, stamp: number, fields: Fields | null) => void,
): void => {
  const all: (Record<string, unknown> | null)[] = ids.map(() => ({}));
  for (const [name, column] of Object.entries(columns)) {
    column.forEach((value, place) => {
      if (value !== null) {
        (all[place] as Record<string, unknown>)[name] = value;
      }
    });
  }
  deleted.forEach((place) => (all[place] = null));
  let stamp = 0;
  ids.forEach((id, place) => visit(id, (stamp += stampSteps[place] ?? 0), all[place] ?? null));
};
