import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { NewerFormatError } from '../db/migrate';
import { DATABASE_FILE } from '../db/sqlite';
import { copyPrivately } from '../disk';

export const BACKUP_FORMAT = 1;
export const MANIFEST_FILE = 'manifest.json';
export const SECRET_FILE = 'secret';

const mediaPath = z.string().regex(/^media\/[\w-]+\/\w[\w.-]*$/);

const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  madeAt: z.iso.datetime(),
  ledgerId: z.string(),
  /** SHA-256, by path. */
  checksums: z
    .record(z.union([z.literal([DATABASE_FILE, SECRET_FILE]), mediaPath]).pipe(z.string()), z.string())
    .refine((files) => DATABASE_FILE in files && SECRET_FILE in files),
});

/** A backup's table of contents. It is written last, so a backup without one is not whole. */
export type Manifest = z.infer<typeof manifestSchema>;

export const damagedBackup = (folder: string, cause: string): Error =>
  new Error(`${folder} is not a whole backup: ${cause}. Nothing was changed`);

export const readManifest = async (folder: string): Promise<Manifest> => {
  const found = (await readFile(join(folder, MANIFEST_FILE), 'utf8')
    .then(JSON.parse)
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw damagedBackup(folder, `${MANIFEST_FILE} cannot be read (${code ?? 'it is damaged'})`);
    })) as { format?: number } | null;
  if (Number(found?.format) > BACKUP_FORMAT) {
    throw new NewerFormatError();
  }
  const { data } = manifestSchema.safeParse(found);
  if (!data) {
    throw damagedBackup(folder, `${MANIFEST_FILE} is damaged`);
  }
  return data;
};

export const checksumOf = async (path: string): Promise<string> => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
};

/** Gives the checksum of the copy, or undefined if there is no such file. */
export const copyWithChecksum = async (from: string, to: string, path: string): Promise<string | undefined> =>
  (await copyPrivately(from, to, path)) ? checksumOf(join(to, path)) : undefined;
