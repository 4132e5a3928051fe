import { appendFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { COLLECTIONS, splitDatedId } from '@protocol/core/records';
import { makePrivateFolder } from '../disk';
import { fieldsIn } from '../records/storedRows';
import type { NewerRecord } from './newerRecords';

/** A deletion has no fields, so it is named by the record that comes back in its place. */
const nameOf = ({ row, held }: NewerRecord): string => {
  const { collection, id, data } = row;
  const fields = fieldsIn(row) ?? (held && fieldsIn(held)) ?? {};
  const { title, name, test, description, type, dose, value, unit, status, active, higherRisk } = fields;
  const details = [
    collection === 'tasks' && `from ${splitDatedId(id).date}`,
    fields[COLLECTIONS[collection].livedField ?? ''] ?? row.day,
    unit && `${value ?? fields.qualifier} ${unit}`,
    data === null ? 'deleted' : active === false ? 'stopped' : (status ?? dose),
    collection === 'targets' && data !== null && `higher risk ${higherRisk ? 'on' : 'off'}`,
  ];
  const label = JSON.stringify(title || name || test || description || type || id);
  return [`${collection} ${label}`, ...details].filter(Boolean).join(', ');
};

/** What a rollback leaves behind, each by name. It is long and holds health data, so it goes in a private file. */
export class DroppedList {
  /** What the operator may have to act on at once: all but patients' own records, which are counted. */
  readonly urgent = new Set<string>();
  readonly counts = new Map<string, number>();

  constructor(readonly file: string) {}

  async add(owner: string | undefined, names: string[], isUrgent = true): Promise<void> {
    const lines = names.map((name) => (owner ? `${owner}: ${name}` : name));
    if (lines.length > 0) {
      await makePrivateFolder(dirname(this.file));
      await appendFile(this.file, `${lines.join('\n')}\n`, { mode: 0o600 });
      lines.forEach((line) => isUrgent && this.urgent.add(line));
    }
  }

  async addRecords(owner: string, newer: NewerRecord[]): Promise<void> {
    const isOfClinic = ({ row }: NewerRecord): boolean => COLLECTIONS[row.collection].writers.includes('clinic');
    const own = newer.filter((each) => !isOfClinic(each));
    await this.add(owner, newer.filter(isOfClinic).map(nameOf));
    await this.add(owner, own.map(nameOf), false);
    for (const kind of own.map(({ row }) => `${owner}: ${row.collection}`)) {
      this.counts.set(kind, (this.counts.get(kind) ?? 0) + 1);
    }
  }
}
