import type { Readable } from 'node:stream';
import type { Collection, RecordOf } from '@protocol/core/records';
import { findOrCreateAccount, type NewAccount } from '../auth/accounts';
import { inTransaction, type Db } from '../db/database';
import { HttpError } from '../http/httpError';
import { checkSize, FileStore, type StoredFile } from '../media/fileStore';
import type { Write } from '../records/checkWrite';
import { LIBRARY } from '../records/feeds';
import { RecordStore, removing } from '../records/recordStore';
import type { Services } from '../services';
import { checkFiles, collectionWithFiles, fileIdsOf } from './publishedFiles';
import { nameOfStaffKey } from './staffKeys';

export const PATIENT_COLLECTIONS = ['tasks', 'reports', 'assessments', 'care-team', 'targets'] as const;
export type Published = Extract<Collection, (typeof PATIENT_COLLECTIONS)[number] | 'content'>;

const isPatientsOwn = (record: object): boolean => 'source' in record && record.source === 'custom';

/** All that the holder of a staff key can do. The routes and the command line both go through it. */
export class BackOffice {
  private constructor(
    readonly services: Services,
    private readonly keyName: string,
  ) {}

  static async open(services: Services, key: string): Promise<BackOffice> {
    return new BackOffice(services, await nameOfStaffKey(services, key));
  }

  addPatient(account: NewAccount): Promise<string> {
    return inTransaction(this.services.db, async (db) => {
      const id = await findOrCreateAccount({ ...this.services, db }, account);
      await this.log(db, id, 'add', 'patient');
      return id;
    });
  }

  async patientId(by: 'id' | 'email', value: string): Promise<string> {
    const user = await this.services.db.selectFrom('users').select('id').where(by, '=', value).executeTakeFirst();
    if (!user) {
      throw new HttpError(404, `${by}: There is no such patient. Add the patient first`);
    }
    return user.id;
  }

  async timeZoneOf(patientId: string): Promise<string> {
    return (await new RecordStore(this.services, patientId).profile()).timezone;
  }

  async published<C extends Published>(owner: string, collection: C): Promise<RecordOf<C>[]> {
    return (await new RecordStore(this.services, owner).all(collection)).filter((record) => !isPatientsOwn(record));
  }

  async get<C extends Published>(owner: string, collection: C, id: string): Promise<RecordOf<C> | undefined> {
    const record = await new RecordStore(this.services, owner).get(collection, id);
    return record && !isPatientsOwn(record) ? record : undefined;
  }

  /** Stores and logs every write or none, and returns how many changed anything. */
  async publish(owner: string, writes: readonly Write[]): Promise<number> {
    const files = this.filesOf(owner);
    const withFiles = collectionWithFiles(owner);
    const outcome = await new RecordStore(this.services, owner).transaction(async (records, db) => {
      await checkFiles(files, writes);
      const earlier = await Promise.all(
        writes.filter(({ collection }) => collection === withFiles).map(({ id }) => records.get(withFiles, id)),
      );
      const earlierFiles = fileIdsOf(earlier.flatMap((record) => record ?? []));
      const before = await Promise.all(writes.map(({ collection, id }) => records.row(collection, id)));
      await records.writeAll('clinic', writes);
      let changed = 0;
      for (const [index, { collection, id, record }] of writes.entries()) {
        if ((await records.row(collection, id))?.stamp !== before[index]?.stamp) {
          await this.log(db, owner, record ? 'put' : 'delete', `${collection}/${id}`);
          changed += 1;
        }
      }
      const inUse = new Set(earlierFiles.length > 0 ? fileIdsOf(await records.all(withFiles)) : []);
      return { changed, unused: earlierFiles.filter((fileId) => !inUse.has(fileId)) };
    });
    await Promise.all(outcome.unused.map((fileId) => files.remove(fileId)));
    return outcome.changed;
  }

  filesOf(owner: string): FileStore {
    return new FileStore(this.services.settings, owner);
  }

  /** A patient's file is a report, and the library's is a recording. */
  async upload(owner: string, source: Readable, declaredBytes: number): Promise<StoredFile> {
    const kind = owner === LIBRARY ? 'recording' : 'pdf';
    checkSize(kind, declaredBytes);
    const file = await this.filesOf(owner).save(kind, source);
    await this.log(this.services.db, owner, 'upload', file.fileId);
    return file;
  }

  async withdraw(owner: string, collection: Published, id: string): Promise<number> {
    const row = await new RecordStore(this.services, owner).row(collection, id);
    if (!row || (row.data && !(await this.get(owner, collection, id)))) {
      throw new HttpError(404, 'id: The clinic has published nothing with this id');
    }
    return this.publish(owner, [removing(collection, id)]);
  }

  private async log(db: Db, owner: string, action: string, subject: string): Promise<void> {
    const change = { at: this.services.now(), key_name: this.keyName, action, subject };
    await db
      .insertInto('staff_changes')
      .values({ ...change, patient_id: owner === LIBRARY ? null : owner })
      .execute();
  }
}
