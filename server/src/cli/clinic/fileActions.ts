import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { instantAt, livedTimeAt } from '@protocol/core/calendar';
import { contentSchema, idField } from '@protocol/core/records';
import { z } from 'zod';
import type { BackOffice } from '../../clinic/backOffice';
import { parseDate } from '../../clinic/planFile';
import { parseOrRefuse } from '../../http/httpError';
import { LIBRARY } from '../../records/feeds';
import { outcome, type PatientContext } from './context';

const digestOf = async (path: string): Promise<string> => {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) {
    hash.update(chunk as Buffer);
  }
  return hash.digest('hex');
};

type Upload = (path: string, earlierId?: string | null) => Promise<string>;

/** A file that the record already has is not stored again, and new files go if the record is refused. */
const withUploads = async (
  office: BackOffice,
  owner: string,
  publish: (upload: Upload) => Promise<number>,
): Promise<string> => {
  const files = office.filesOf(owner);
  const added: string[] = [];
  const upload: Upload = async (path, earlierId) => {
    const { size } = await stat(path);
    const earlier = earlierId && (await files.has(earlierId)) && join(files.folder, earlierId);
    if (earlier && size === (await stat(earlier)).size && (await digestOf(path)) === (await digestOf(earlier))) {
      return earlierId;
    }
    const { fileId } = await office.upload(owner, createReadStream(path), size);
    added.push(fileId);
    return fileId;
  };
  try {
    return outcome(await publish(upload));
  } catch (error) {
    await Promise.all(added.map((fileId) => files.remove(fileId)));
    throw error;
  }
};

export const publishReport = async (
  { office, id: owner, zone }: PatientContext,
  path: string,
  options: { type: string; title: string; date?: string; past?: boolean; current?: boolean; id?: string },
): Promise<string> => {
  const { title, date } = options;
  const type = options.type.toLowerCase();
  const id = options.id ?? (await digestOf(path)).slice(0, 16);
  const earlier = await office.get(owner, 'reports', id);
  const publishedAt = date
    ? livedTimeAt(instantAt(parseDate('date', date), '12:00', zone), zone)
    : (earlier?.publishedAt ?? livedTimeAt(office.services.now(), zone));
  const isCurrent = !options.past && (options.current ?? earlier?.isCurrent ?? true);
  return withUploads(office, owner, async (upload) => {
    const record = { type, title, publishedAt, isCurrent, filePath: await upload(path, earlier?.filePath) };
    return office.publish(owner, [{ collection: 'reports', id, stamp: null, record }]);
  });
};

export const publishContent = async (
  office: BackOffice,
  path: string,
  { video, audio }: { video?: string; audio?: string },
): Promise<string> => {
  const item = parseOrRefuse(
    z.looseObject({ id: idField }),
    JSON.parse(new TextDecoder().decode(await readFile(path))),
  );
  // A misspelt bodyBlocks would otherwise publish an empty page without a word.
  const stray = Object.keys(item).find((key) => !Object.hasOwn(contentSchema.shape, key));
  if (stray) {
    throw new Error(`${stray}: Unknown field. Use ${Object.keys(contentSchema.shape).join(', ')}`);
  }
  const earlier = await office.get(LIBRARY, 'content', item.id);
  return withUploads(office, LIBRARY, async (upload) => {
    const record = {
      publishedAt: earlier?.publishedAt ?? new Date(office.services.now()).toISOString(),
      mediaUrl: earlier?.mediaUrl,
      audioUrl: earlier?.audioUrl,
      ...item,
      ...(video && { mediaUrl: await upload(video, earlier?.mediaUrl) }),
      ...(audio && { audioUrl: await upload(audio, earlier?.audioUrl) }),
    };
    return office.publish(LIBRARY, [{ collection: 'content', id: item.id, stamp: null, record }]);
  });
};
