import type { Readable } from 'node:stream';
import { dateAt } from '@protocol/core/calendar';
import { changeLine, type Change, type PatientDetails } from '@protocol/core/office';
import type { RecordOf } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import type { Db } from '../db/database';
import { HttpError } from '../http/httpError';
import { checkSize, FileStore, type StoredFile } from '../media/fileStore';
import type { Write } from '../records/checkWrite';
import { LIBRARY } from '../records/feeds';
import { RecordStore, removing } from '../records/recordStore';
import type { Services } from '../services';
import { writeLog, type LogLine } from './changeLog';
import { describeChanges } from './describeChanges';
import { checkUnzonedTasks, EARLIEST_ZONE } from './firstZone';
import { isPatientsOwn, publishedIn, snapshotFor, type Published } from './published';
import { checkFiles, collectionWithFiles, fileIdsOf } from './publishedFiles';
import { underClinicRules } from './recordRules';
import { nameOfStaffKey } from './staffKeys';

/** Thrown to undo a dry run's transaction, once it has met every rule that a real run would. */
class DryRun {
  constructor(readonly changes: Change[]) {}
}

type WritesOf = (records: RecordStore) => Promise<readonly Write[]>;

/** All that the holder of a staff key can do. The routes and the command line both go through it. */
export class BackOffice {
  private constructor(
    readonly services: Services,
    readonly keyName: string,
    readonly isDryRun = false,
  ) {}

  static async open(services: Services, key: string): Promise<BackOffice> {
    return new BackOffice(services, await nameOfStaffKey(services, key));
  }

  /** In a dry run, everything is checked and described, and nothing is kept. */
  withDryRun(isDryRun = false): BackOffice {
    return new BackOffice(this.services, this.keyName, isDryRun);
  }

  async patient(by: 'id' | 'email', value: string): Promise<PatientDetails> {
    const user = await this.services.db
      .selectFrom('users')
      .leftJoin('unknown_zones', 'user_id', 'id')
      .select(['id', 'email', 'has_signed_in', 'user_id as unzoned'])
      .where(by, '=', value)
      .executeTakeFirst();
    if (!user) {
      throw new HttpError(404, `${by}: There is no such patient. Add the patient first`);
    }
    const { displayName, timezone } = await new RecordStore(this.services, user.id).profile();
    const hasSignedIn = user.has_signed_in === 1;
    const zone = user.unzoned && !hasSignedIn ? null : timezone;
    const today = dateAt(this.services.now(), zone ?? EARLIEST_ZONE);
    return { id: user.id, email: user.email, displayName, hasSignedIn, timezone: zone, today };
  }

  published<C extends Published>(owner: string, collection: C): Promise<RecordOf<C>[]> {
    return publishedIn(new RecordStore(this.services, owner), collection);
  }

  async get<C extends Published>(owner: string, collection: C, id: string): Promise<RecordOf<C> | undefined> {
    const record = await new RecordStore(this.services, owner).get(collection, id);
    return record && !isPatientsOwn(record) ? record : undefined;
  }

  /** Stores and logs every write or none. Writes that depend on what is stored are made by a function, under the lock. */
  async publish(owner: string, asked: readonly Write[] | WritesOf): Promise<Change[]> {
    const files = this.filesOf(owner);
    const patient = owner === LIBRARY ? undefined : await this.patient('id', owner);
    const store = async (records: RecordStore, db: Db): Promise<{ changes: Change[]; unused: string[] }> => {
      const given = typeof asked === 'function' ? await asked(records) : asked;
      await checkFiles(files, given);
      const before = await snapshotFor(records, given);
      const writes = underClinicRules(given, before, patient?.timezone ?? null, this.services.now());
      if (patient?.timezone === null) {
        checkUnzonedTasks(writes, patient.today);
      }
      await records.writeAll(patient?.timezone === null ? 'server' : 'clinic', writes);
      const described = describeChanges(before, await snapshotFor(records, given));
      const changes = described.flatMap((each) => each.changes);
      if (this.isDryRun) {
        throw new DryRun(changes);
      }
      const lines = described.map((each) => ({
        action: each.isRemoved ? 'delete' : 'put',
        subject: keyOfRow(each),
        summary: each.changes.map(changeLine).join('\n'),
      }));
      await this.log(db, owner, lines);
      const earlierFiles = fileIdsOf([...before.values()].map(({ record }) => record));
      const inUse = new Set(earlierFiles.length > 0 ? fileIdsOf(await records.all(collectionWithFiles(owner))) : []);
      return { changes, unused: earlierFiles.filter((fileId) => !inUse.has(fileId)) };
    };
    try {
      const { changes, unused } = await new RecordStore(this.services, owner).transaction(store);
      await Promise.all(unused.map((fileId) => files.remove(fileId)));
      return changes;
    } catch (error) {
      if (error instanceof DryRun) {
        return error.changes;
      }
      throw error;
    }
  }

  filesOf(owner: string): FileStore {
    return new FileStore(this.services.settings, owner);
  }

  /** A patient's file is a report, and the library's is a recording. */
  async upload(owner: string, source: Readable, declaredBytes: number): Promise<StoredFile> {
    const kind = owner === LIBRARY ? 'recording' : 'pdf';
    checkSize(kind, declaredBytes);
    const file = await this.filesOf(owner).save(kind, source);
    const summary = `Uploaded a ${kind === 'pdf' ? 'PDF' : kind}`;
    await this.log(this.services.db, owner, [{ action: 'upload', subject: file.fileId, summary }]);
    return file;
  }

  async withdraw(owner: string, collection: Published, id: string): Promise<Change[]> {
    const row = await new RecordStore(this.services, owner).row(collection, id);
    if (!row || (row.data && !(await this.get(owner, collection, id)))) {
      throw new HttpError(404, 'id: The clinic has published nothing with this id');
    }
    return this.publish(owner, [removing(collection, id)]);
  }

  async log(db: Db, owner: string | null, lines: readonly LogLine[]): Promise<void> {
    if (!this.isDryRun) {
      const patient_id = owner === LIBRARY ? null : owner;
      await writeLog(db, { at: this.services.now(), key_name: this.keyName, patient_id }, lines);
    }
  }
}
