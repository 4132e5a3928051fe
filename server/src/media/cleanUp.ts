import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@protocol/core/calendar';
import { ATTACHED_COLLECTIONS, attachmentId } from '@protocol/core/media';
import type { RowKey } from '@protocol/core/sync';
import { collectionWithFiles, fileIdsOf } from '../clinic/publishedFiles';
import { RecordStore } from '../records/recordStore';
import { hashToken } from '../secret';
import type { Services } from '../services';
import { canHaveFile, detach } from './attachments';
import { FileStore, mediaFolder, namesIn } from './fileStore';
import { removeUploadsOf } from './unfinishedUploads';

const ABANDONED_MS = 7 * DAY_MS;

const PATIENT_FILE = /^(photo|video)-/;
const CLINIC_FILE = /^(pdf|recording)-/;

export const removeFilesOf = async (services: Services, owner: string, removed: RowKey[]): Promise<void> => {
  const files = new FileStore(services.settings, owner);
  for (const { collection, id } of removed.filter(canHaveFile)) {
    await detach(new RecordStore(services, owner), files, attachmentId(collection, id));
    await removeUploadsOf(files, id);
  }
};

const removeUnchangedSince = async (folder: string, names: string[], time: number): Promise<void> => {
  for (const path of names.map((name) => join(folder, name))) {
    const changedAt = (await stat(path).catch(() => undefined))?.ctimeMs;
    if (changedAt !== undefined && changedAt < time) {
      await rm(path, { force: true });
    }
  }
};

const sweepClinicFiles = async (store: RecordStore, folder: string, names: string[], time: number): Promise<void> => {
  const unnamed = async (records: RecordStore): Promise<string[]> => {
    const named = new Set(fileIdsOf(await records.all(collectionWithFiles(store.owner))));
    return names.filter((name) => CLINIC_FILE.test(name) && !named.has(name));
  };
  if ((await unnamed(store)).length > 0) {
    // Publishing checks a file under the same lock, so no record comes to name one that is being removed.
    await store.transaction(async (records) => removeUnchangedSince(folder, await unnamed(records), time));
  }
};

const sweepOwner = async (services: Services, files: FileStore): Promise<void> => {
  const { owner, folder, incomingFolder } = files;
  await removeUnchangedSince(incomingFolder, await namesIn(incomingFolder), services.now() - ABANDONED_MS);

  const records = new RecordStore(services, owner);
  const attachments = await records.all('attachments');
  const live = new Set<string>();
  for (const collection of attachments.length > 0 ? ATTACHED_COLLECTIONS : []) {
    (await records.liveRows(collection)).forEach(({ id }) => live.add(attachmentId(collection, id)));
  }
  for (const { id } of attachments.filter((attachment) => !live.has(attachment.id))) {
    await detach(records, files, id);
  }

  // A new file gets an hour, since another instance may be about to attach it.
  const names = await namesIn(folder);
  const attached = new Set(attachments.map(({ fileId }) => fileId));
  const loose = names.filter((name) => PATIENT_FILE.test(name) && !attached.has(name));
  await removeUnchangedSince(folder, loose, services.now() - HOUR_MS);
  await sweepClinicFiles(records, folder, names, services.now() - ABANDONED_MS);
};

/** Removes abandoned uploads, the clinic's included, and whatever a crash left between a delete and the removal of its files. */
export const sweepMedia = async (services: Services): Promise<void> => {
  const { db, settings } = services;
  for (const owner of await namesIn(mediaFolder(settings))) {
    const files = new FileStore(settings, owner);
    if (
      await db.selectFrom('deleted_accounts').selectAll().where('id_hash', '=', hashToken(owner)).executeTakeFirst()
    ) {
      await files.removeAll();
    } else if (await db.selectFrom('feeds').select('owner').where('owner', '=', owner).executeTakeFirst()) {
      await sweepOwner(services, files);
    }
  }
};
