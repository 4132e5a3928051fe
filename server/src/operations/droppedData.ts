// Names what a deliberate rollback leaves behind in the replaced data.
import { COLLECTIONS, splitDatedId } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import type { Db } from '../db/database';
import { LIBRARY } from '../records/feeds';
import { fieldsIn, loadRows, type StoredRow } from '../records/storedRows';
import type { Services } from '../services';
import { livingAccounts } from './carryOver';
import type { ReplacedDatabase } from './replacedDatabase';

/** `held` is the record that comes back in its place. */
const nameOf = (row: StoredRow, held: StoredRow | undefined): string => {
  const { title, name, test, dose, active, higherRisk } = fieldsIn(row) ?? (held && fieldsIn(held)) ?? {};
  const details = [
    row.collection === 'tasks' && `from ${splitDatedId(row.id).date}`,
    row.data === null ? 'withdrawn' : active === false ? 'stopped' : dose,
    row.collection === 'targets' && row.data !== null && `higher risk ${higherRisk ? 'on' : 'off'}`,
  ];
  return [`${row.collection} "${String(title ?? name ?? test ?? row.id)}"`, ...details].filter(Boolean).join(', ');
};

const isNamed = ({ collection }: StoredRow): boolean => COLLECTIONS[collection].writers.includes('clinic');

/** Tasks and what the clinic published one by one, and the rest by count and dates. */
const droppedRecords = async (replaced: ReplacedDatabase, db: Db, owner: string): Promise<string[]> => {
  const named: string[] = [];
  const tallies = new Map<string, { count: number; days: Set<string> }>();
  for await (const rows of replaced.newerRecords(owner, db)) {
    const held = await loadRows(db, owner, rows.filter(isNamed), []);
    for (const row of rows) {
      if (isNamed(row)) {
        named.push(nameOf(row, held.get(keyOfRow(row))));
        continue;
      }
      const what = row.collection === 'attachments' ? 'photos and videos' : row.collection;
      const kind = row.data === null ? `deletions of ${what}` : what;
      const { count, days } = tallies.get(kind) ?? { count: 0, days: new Set<string>() };
      tallies.set(kind, { count: count + 1, days: row.day ? days.add(row.day) : days });
    }
  }
  const counted = [...tallies].map(([kind, { count, days }]) => {
    const sorted = [...days].sort();
    const ends = [...new Set([sorted[0], sorted.at(-1)])].join(' to ');
    return `${kind} (${count}${ends && `, ${ends}`})`;
  });
  return [...named, ...counted];
};

export const listDropped = async (replaced: ReplacedDatabase, services: Services): Promise<string[]> => {
  const { db } = services;
  const kept = new Set((await db.selectFrom('users').select('id').execute()).map(({ id }) => id));
  const passkeys = await replaced.rowsNotIn(db, 'passkeys', 'id');
  const links = await replaced.rowsNotIn(db, 'device_links', 'grant_id');
  const access = [
    ...passkeys.map(({ user_id, platform }) => ({ user_id, name: `a passkey (${platform})` })),
    ...links.map(({ user_id, provider }) => ({ user_id, name: `the link to ${provider}` })),
  ];
  const accounts = (await livingAccounts(replaced, services)).sort((a, b) => a.email.localeCompare(b.email));
  const lines: string[][] = [];
  for (const { id, email } of [...accounts, { id: LIBRARY, email: 'The library' }]) {
    const names = [
      ...(kept.has(id) || id === LIBRARY ? [] : ['the account']),
      ...(await droppedRecords(replaced, db, id)),
      ...access.filter(({ user_id }) => user_id === id).map(({ name }) => name),
    ];
    lines.push(names.map((name) => `${email}: ${name}`));
  }
  const newKeys = await replaced.rowsNotIn(db, 'staff_keys', 'name');
  return [...lines.flat(), ...newKeys.map(({ name }) => `The staff key "${name}"`)];
};
