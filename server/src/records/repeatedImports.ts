// A phone that has not synced may import or type a reading that the server holds under another id. One copy stays,
// with the patient's work on both: the typed one, else one that was corrected, else the first to arrive.
import { shiftDate } from '@protocol/core/calendar';
import { copyFinder, isFromFile, twinsOf } from '@protocol/core/meter-files';
import { isImportedId, readingSchema, type ImportPart, type Reading } from '@protocol/core/records';
import { dayOfRow, fieldsOf, keyOfRow, type Fields } from '@protocol/core/sync';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { CheckedWrite } from './checkWrite';
import { fieldsIn, loadRows, recordOfRow, type StoredRow } from './storedRows';
import { notesOf, type WorkingSet } from './workingSet';

/** When the patient changed each field. */
type Stamps = Record<string, number>;

const keyOf = (id: string): string => keyOfRow({ collection: 'readings', id });
const readingIn = (row: StoredRow): Reading => recordOfRow('readings', row);
const stampsOf = (row: StoredRow): Stamps => notesOf(row).stamps ?? {};
const isUntouched = (row: StoredRow): boolean => Object.keys(stampsOf(row)).length === 0;

const selectAnyImport = prepared((db, owner: string) =>
  db.selectFrom('records').select('id').where('owner', '=', owner).where('collection', '=', 'imports').limit(1),
);

class Copies {
  private parts?: ImportPart[];

  constructor(
    private readonly db: Db,
    private readonly owner: string,
    private readonly rows: WorkingSet,
  ) {}

  /** An edit that was made to a copy before its phone learned that it had been replaced. */
  async forward({ id, stamp, changes = {} }: CheckedWrite): Promise<void> {
    const passed = new Set<string>();
    let [row] = await this.load([id]);
    for (let next; (next = notesOf(row).replacedBy) && !passed.has(next); passed.add(next)) {
      [row] = await this.load([next]);
    }
    if (row?.data) {
      this.carryOver(
        row,
        changes,
        Object.fromEntries(Object.keys(changes).map((name) => [name, stamp ?? this.rows.now])),
      );
    }
  }

  async join(added: readonly StoredRow[]): Promise<void> {
    const ids = new Set(added.map(({ id }) => id));
    const held = (await this.readingsAround(added)).filter(({ id }) => !ids.has(id)).map(readingIn);
    const readings = held.length > 0 ? added.map(readingIn) : [];
    if (![...held, ...readings].some(isFromFile)) {
      return;
    }
    const findCopy = copyFinder(held, await this.logs());
    for (const reading of readings) {
      const copy = findCopy(reading);
      if (copy) {
        const [ours, theirs] = (await this.load([reading.id, copy.id])) as [StoredRow, StoredRow];
        const isOursKept = !isFromFile(reading) || (isFromFile(copy) && !isUntouched(ours));
        const [kept, dropped] = isOursKept ? [ours, theirs] : [theirs, ours];
        const isTyped = !isFromFile(reading) || !isFromFile(copy);
        const stamps = Object.entries(stampsOf(dropped)).filter(([name]) => !isTyped || name === 'note');
        if (stamps.length === 0 || this.carryOver(kept, fieldsIn(dropped) as Fields, Object.fromEntries(stamps))) {
          this.drop(dropped, kept.id);
        }
      }
    }
  }

  /** A row that the patient deleted from one phone's import goes from the other's too, unless they corrected it there. */
  async spreadDeletes(added: readonly string[], deleted: readonly string[]): Promise<void> {
    const twins = twinsOf([...added, ...deleted], await this.logs());
    await this.load([...twins.values()].flat());
    deleted.forEach((id) => this.rows.note(keyOf(id), { isUnwanted: true }));
    const isDeleted = (id: string): boolean => Boolean(notesOf(this.rows.get(keyOf(id))).isUnwanted);
    const pairs = [
      ...added.flatMap(
        (id) =>
          twins
            .get(id)
            ?.filter(isDeleted)
            .map((twin) => [id, twin] as const) ?? [],
      ),
      ...deleted.flatMap((id) => twins.get(id)?.map((twin) => [twin, id] as const) ?? []),
    ];
    for (const [id, gone] of pairs) {
      const row = this.rows.get(keyOf(id));
      if (row?.data && isUntouched(row)) this.drop(row, gone);
    }
  }

  /** The later change to a field stands, and notes are joined. False if the result would be no valid reading. */
  private carryOver(kept: StoredRow, changes: Fields, stamps: Stamps): boolean {
    const reading = readingIn(kept);
    const { whole = kept.stamp, stamps: own = {} } = notesOf(kept);
    const changedAt = (name: string): number => own[name] ?? (isFromFile(reading) ? 0 : whole);
    const later = Object.entries(stamps).filter(([name, at]) => name in readingSchema.shape && at > changedAt(name));
    const fields = Object.fromEntries(later.map(([name]) => [name, changes[name]]));
    if (stamps.note && changedAt('note')) {
      const [first, second] = [reading.note ?? '', String(changes.note ?? '')];
      fields.note = first.includes(second) ? first : [first, second].filter(Boolean).join('; ');
    }
    const joined = readingSchema.safeParse({ ...reading, ...fields }).data;
    const result = joined && fieldsOf('readings', joined);
    if (result && JSON.stringify(result) !== kept.data) {
      const day = dayOfRow('readings', kept.id, result) as string;
      const write = { ...kept, key: keyOf(kept.id), stamp: null, day, data: JSON.stringify(result) };
      this.rows.put(write, { whole, stamps: { ...own, ...Object.fromEntries(later) } });
    }
    return Boolean(result);
  }

  private drop(row: StoredRow, replacedBy: string): void {
    const key = keyOf(row.id);
    this.rows.put({ ...row, key, stamp: null, day: null, data: null });
    this.rows.note(key, { replacedBy });
  }

  /** As they stand after the batch so far. */
  private async load(ids: readonly string[]): Promise<(StoredRow | undefined)[]> {
    const missing = [...new Set(ids)].filter((id) => !this.rows.get(keyOf(id)));
    const keys = missing.map((id) => ({ collection: 'readings' as const, id }));
    (await loadRows(this.db, this.owner, keys, [])).forEach((row) => this.rows.hold(row));
    return ids.map((id) => this.rows.get(keyOf(id)));
  }

  /** The same moment can be held under another zone's date. */
  private async readingsAround(added: readonly StoredRow[]): Promise<StoredRow[]> {
    const days = [...new Set(added.map(({ day }) => day as string))];
    const stored = await this.db
      .selectFrom('records')
      .select(['collection', 'id', 'stamp', 'day', 'data', 'task_source', 'lowered_stamps', 'merge_notes'])
      .where('owner', '=', this.owner)
      .where('collection', '=', 'readings')
      .where('day', 'in', [...new Set(days.flatMap((day) => [shiftDate(day, -1), day, shiftDate(day, 1)]))])
      .execute();
    stored.forEach((row) => this.rows.hold(row));
    return stored.map(({ id }) => this.rows.get(keyOf(id)) as StoredRow).filter(({ data }) => data);
  }

  private async logs(): Promise<ImportPart[]> {
    if (!this.parts) {
      const stored = await loadRows(this.db, this.owner, [{ collection: 'imports', id: '' }], ['imports']);
      stored.forEach((row) => this.rows.hold(row));
      this.parts = this.rows.recordsOf('imports');
    }
    return this.parts;
  }
}

/** Call it before the writes are applied, and what it returns after them. Undefined for a batch with no readings. */
export const repeatedImports = (
  db: Db,
  owner: string,
  rows: WorkingSet,
  writes: readonly CheckedWrite[],
): (() => Promise<void>) | undefined => {
  const ofReadings = writes.filter(({ collection }) => collection === 'readings');
  if (ofReadings.length === 0) {
    return undefined;
  }
  const newKeys = new Set(ofReadings.map(({ key }) => key).filter((key) => !rows.get(key)));
  return async () => {
    const copies = new Copies(db, owner, rows);
    const ofImports = ofReadings.filter(({ id }) => isImportedId(id));
    if (ofImports.length === 0 && (newKeys.size === 0 || (await selectAnyImport(db, owner)).length === 0)) {
      return;
    }
    const isGone = ({ key }: CheckedWrite): boolean => rows.get(key)?.data === null;
    for (const edit of ofImports.filter((write) => write.kind === 'edit' && isGone(write))) {
      await copies.forward(edit);
    }
    const added = [...newKeys].flatMap((key) => rows.get(key) ?? []).filter(({ data }) => data);
    if (added.length > 0) {
      await copies.join(added);
    }
    // A marker that is sent again after a restore saw nothing, and may be that of a replaced copy.
    const deleted = ofImports.filter((write) => !write.kind && (write.saw || write.stamp === null) && isGone(write));
    const [addedIds = [], deletedIds = []] = [added, deleted].map((some) =>
      some.map(({ id }) => id).filter(isImportedId),
    );
    if (addedIds.length + deletedIds.length > 0) {
      await copies.spreadDeletes(addedIds, deletedIds);
    }
  };
};
