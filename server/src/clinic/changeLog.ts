import type { ListPage, LogEntry } from '@protocol/core/office';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

export type LogLine = Pick<Tables['staff_changes'], 'action' | 'subject' | 'summary'>;

const LINES_PER_INSERT = 1000;
const LINES_PER_PAGE = 200;

export const writeLog = async (
  db: Db,
  author: Omit<Tables['staff_changes'], keyof LogLine>,
  lines: readonly LogLine[],
): Promise<void> => {
  for (let first = 0; first < lines.length; first += LINES_PER_INSERT) {
    const rows = lines.slice(first, first + LINES_PER_INSERT).map((line) => ({ ...author, ...line }));
    await db.insertInto('staff_changes').values(rows).execute();
  }
};

/** Newest first. Lines have no id, so a cursor is a time, and how many lines of that time have been read. */
export const readLog = async (
  db: Db,
  { cursor, patientId }: { cursor?: string; patientId?: string },
): Promise<ListPage<LogEntry>> => {
  const [until = Number.MAX_SAFE_INTEGER, skip = 0] = cursor?.split('~').map(Number) ?? [];
  const rows = await db
    .selectFrom('staff_changes')
    .leftJoin('users', 'users.id', 'patient_id')
    .select(['at', 'key_name as keyName', 'patient_id as patientId', 'email', 'action', 'subject', 'summary'])
    .where('at', '<=', until)
    .$if(patientId !== undefined, (query) => query.where('patient_id', '=', patientId ?? ''))
    .orderBy('at', 'desc')
    .orderBy('subject')
    .orderBy('patient_id')
    .limit(LINES_PER_PAGE + 1)
    .offset(skip)
    .execute();
  const page = rows.slice(0, LINES_PER_PAGE);
  const last = rows[LINES_PER_PAGE]?.at;
  const read = page.filter(({ at }) => at === last).length + (last === until ? skip : 0);
  return {
    items: page.map((row) => ({ ...row, at: new Date(row.at).toISOString() })),
    next: last === undefined ? null : `${last}~${read}`,
  };
};
