import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { dateOf, instantAt, livedTimeAt } from '@protocol/core/calendar';
import type { Change } from '@protocol/core/office';
import { contentSchema, idField, type Report } from '@protocol/core/records';
import { z } from 'zod';
import type { BackOffice } from '../../clinic/backOffice';
import { parseDate } from '../../clinic/plan/spellings';
import { parseOrRefuse } from '../../http/httpError';
import type { FileStore } from '../../media/fileStore';
import { LIBRARY } from '../../records/feeds';
import { outcome, type PatientContext } from './context';

const digestOf = async (path: string): Promise<string> => {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) {
    hash.update(chunk as Buffer);
  }
  return hash.digest('hex');
};

const isStoredAs = async (files: FileStore, fileId: string, path: string): Promise<boolean> => {
  const stored = join(files.folder, fileId);
  const isSameSize = (await files.has(fileId)) && (await stat(stored)).size === (await stat(path)).size;
  return isSameSize && (await digestOf(stored)) === (await digestOf(path));
};

type Upload = (path: string, earlierId?: string | null) => Promise<string>;

/** A file that the record already has is not stored again, and new files go unless the record is saved. */
const withUploads = async (
  office: BackOffice,
  owner: string,
  publish: (upload: Upload) => Promise<Change[]>,
): Promise<string> => {
  const files = office.filesOf(owner);
  const added: string[] = [];
  const upload: Upload = async (path, earlierId) => {
    if (earlierId && (await isStoredAs(files, earlierId, path))) {
      return earlierId;
    }
    const { fileId } = await office.upload(owner, createReadStream(path), (await stat(path)).size);
    added.push(fileId);
    return fileId;
  };
  let isSaved = false;
  try {
    const changes = await publish(upload);
    isSaved = !office.isDryRun;
    return outcome(office, changes);
  } finally {
    await Promise.all(isSaved ? [] : added.map((fileId) => files.remove(fileId)));
  }
};

/** The report whose PDF has this content, wherever it was published from. */
const reportWithFile = async ({ office, id }: PatientContext, path: string): Promise<Report | undefined> => {
  for (const report of await office.published(id, 'reports')) {
    if (await isStoredAs(office.filesOf(id), report.filePath, path)) {
      return report;
    }
  }
  return undefined;
};

export const publishReport = async (
  patient: PatientContext,
  path: string,
  options: { type?: string; title?: string; date?: string; past?: boolean; current?: boolean; id?: string },
): Promise<string> => {
  const { office, id: owner } = patient;
  const zone = patient.timezone ?? 'UTC';
  const earlier = await (options.id ? office.get(owner, 'reports', options.id) : reportWithFile(patient, path));
  if (options.id && !earlier) {
    throw new Error(`id: This patient has no report "${options.id}". "list" shows the ids`);
  }
  const date = options.date && parseDate('date', options.date);
  const standing = earlier?.publishedAt ?? livedTimeAt(office.services.now(), zone);
  const fields = {
    type: options.type?.toLowerCase() ?? earlier?.type,
    title: options.title ?? earlier?.title,
    publishedAt: date && date !== dateOf(standing) ? livedTimeAt(instantAt(date, '12:00', zone), zone) : standing,
    isCurrent: options.past ? false : options.current,
  };
  return withUploads(office, owner, async (upload) => {
    const record = { ...fields, filePath: await upload(path, earlier?.filePath) };
    return office.publish(owner, [{ collection: 'reports', id: earlier?.id ?? randomUUID(), stamp: null, record }]);
  });
};

const readJson = async (path: string): Promise<unknown> => {
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not JSON: ${(error as Error).message}`);
  }
};

export const publishContent = async (
  office: BackOffice,
  path: string,
  { video, audio }: { video?: string; audio?: string },
): Promise<string> => {
  const item = parseOrRefuse(z.looseObject({ id: idField }), await readJson(path));
  // A misspelt bodyBlocks would otherwise publish an empty page without a word.
  const stray = Object.keys(item).find((key) => !Object.hasOwn(contentSchema.shape, key));
  if (stray) {
    throw new Error(`${stray}: Unknown field. Use ${Object.keys(contentSchema.shape).join(', ')}`);
  }
  const earlier = await office.get(LIBRARY, 'content', item.id);
  return withUploads(office, LIBRARY, async (upload) => {
    const mediaUrl = video && (await upload(video, earlier?.mediaUrl));
    // Beside a new video, the old sound would be dropped, so sound that is named again is stored again.
    const soundToKeep = mediaUrl && mediaUrl !== earlier?.mediaUrl ? undefined : earlier?.audioUrl;
    const record = {
      publishedAt: new Date(office.services.now()).toISOString(),
      ...earlier,
      ...(mediaUrl && mediaUrl !== earlier?.mediaUrl && { durationSec: null }),
      ...item,
      ...(mediaUrl && { mediaUrl }),
      ...(audio && { audioUrl: await upload(audio, soundToKeep) }),
    };
    return office.publish(LIBRARY, [{ collection: 'content', id: item.id, stamp: null, record }]);
  });
};
