import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { LIMITS, type Attachment } from '@protocol/core/records';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import { flush, ifMissing } from '../disk';
import { HttpError } from '../http/httpError';
import type { Settings } from '../settings';

export type StoredFile = Pick<Attachment, 'fileId' | 'contentType' | 'bytes'>;

const FILE_KINDS = {
  photo: { extensions: ['jpg', 'png', 'webp'], mostBytes: LIMITS.photoBytes },
  video: { extensions: ['mp4', 'mov', 'm4v', 'webm', '3gp'], mostBytes: LIMITS.videoBytes },
  pdf: { extensions: ['pdf'], mostBytes: LIMITS.pdfBytes },
  recording: {
    extensions: ['mp4', 'mov', 'm4v', 'webm', 'mp3', 'm4a', 'aac', 'ogg', 'opus', 'wav'],
    mostBytes: 4 * LIMITS.videoBytes,
  },
};

export type FileKind = keyof typeof FILE_KINDS;

/** It begins with the file's kind and ends with the extension of its content, and can never name another folder. */
export const fileIdField = z.string().regex(/^[a-z]+-[\da-f-]{36}\.\w{2,4}$/, 'Use the id that the upload gave');

export const mediaFolder = ({ dataDir }: Settings): string => join(dataDir, 'media');

/** A folder that is not there holds nothing. */
export const namesIn = async (folder: string): Promise<string[]> => (await readdir(folder).catch(ifMissing)) ?? [];

export const checkSize = (kind: FileKind, bytes: number): void => {
  const { mostBytes } = FILE_KINDS[kind];
  if (bytes > mostBytes) {
    const megabytes = mostBytes / 1024 / 1024;
    const most = megabytes < 1024 ? `${megabytes} MB` : `${megabytes / 1024} GB`;
    throw new HttpError(413, `file: A ${kind} may take up to ${most}`);
  }
};

/** For a refusal before any of the body is read. Zero if the caller does not say. */
export const declaredBytes = ({ headers }: IncomingMessage): number => Number(headers['content-length'] ?? 0);

/** One owner's files. The owner is a user's id or `LIBRARY`. */
export class FileStore {
  readonly folder: string;
  /** Holds what has not arrived whole. */
  readonly incomingFolder: string;

  constructor(
    settings: Settings,
    readonly owner: string,
  ) {
    this.folder = join(mediaFolder(settings), owner);
    this.incomingFolder = join(this.folder, 'incoming');
  }

  /** Streams a file to disk. It is durable once this resolves, and leaves nothing behind if it is refused. */
  async save(kind: FileKind, source: Readable): Promise<StoredFile> {
    await mkdir(this.incomingFolder, { recursive: true });
    const draft = join(this.incomingFolder, randomUUID());
    let bytes = 0;
    try {
      await pipeline(async function* () {
        // A request that is refused half-way must stay open for the reply.
        for await (const chunk of source.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
          checkSize(kind, (bytes += chunk.length));
          yield chunk;
        }
      }, createWriteStream(draft));
      return await this.adopt(kind, draft);
    } finally {
      source.resume();
      await rm(draft, { force: true });
    }
  }

  /** Checks a whole file by its content, and moves it into the store. */
  async adopt(kind: FileKind, path: string): Promise<StoredFile> {
    const { extensions } = FILE_KINDS[kind];
    const type = await fileTypeFromFile(path);
    if (!type || !extensions.includes(type.ext)) {
      throw new HttpError(415, `file: Its content is not of an accepted type (${extensions.join(', ')})`);
    }
    const fileId = `${kind}-${randomUUID()}.${type.ext}`;
    const { size } = await stat(path);
    await flush(path);
    await rename(path, join(this.folder, fileId));
    await flush(this.folder);
    return { fileId, contentType: type.mime, bytes: size };
  }

  async has(fileId: string): Promise<boolean> {
    return fileIdField.safeParse(fileId).success && Boolean(await stat(join(this.folder, fileId)).catch(ifMissing));
  }

  async remove(fileId: string): Promise<void> {
    if (fileIdField.safeParse(fileId).success) {
      await rm(join(this.folder, fileId), { force: true });
    }
  }

  removeAll(): Promise<void> {
    return rm(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
