import { createHash } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { idField } from '@protocol/core/records';
import { FileStore as TusStore } from '@tus/file-store';
import { MemoryLocker, Server } from '@tus/server';
import type { FastifySchema, HTTPMethods } from 'fastify';
import { z } from 'zod';
import type { Patient } from '../auth/requirePatient';
import { HttpError, parseOrRefuse } from '../http/httpError';
import type { Routes } from '../http/routes';
import { randomToken } from '../secret';
import { attach, requireRecord } from './attachments';
import { FileStore, namesIn } from './fileStore';

const PATH = '/media/video';

const metadataSchema = z.object({ entryId: idField });

const uploadPrefix = (entryId: string): string => createHash('sha256').update(entryId).digest('hex').slice(0, 32);

export const removeUploadsOf = async ({ incomingFolder }: FileStore, entryId: string): Promise<void> => {
  const prefix = uploadPrefix(entryId);
  for (const name of (await namesIn(incomingFolder)).filter((each) => each.startsWith(prefix))) {
    await rm(join(incomingFolder, name), { force: true });
  }
};

const entryIdIn = (metadata: unknown): string => parseOrRefuse(metadataSchema, metadata ?? {}).entryId;

/** It sees only this patient's folder, so another's upload is not found, whatever the method. */
const tusServerFor = ({ records }: Patient, files: FileStore, locker: MemoryLocker): Server =>
  new Server({
    path: PATH,
    locker,
    relativeLocation: true,
    datastore: new TusStore({ directory: files.incomingFolder }),
    namingFunction: (_request, metadata) => `${uploadPrefix(entryIdIn(metadata))}-${randomToken(12)}`,
    onUploadCreate: async (_request, { metadata, size }) => {
      if (!size) {
        throw new HttpError(400, 'Upload-Length: Give the size of the video');
      }
      await requireRecord(records, 'journal-entries', entryIdIn(metadata));
      await files.checkRoom('video', size);
      await removeUploadsOf(files, entryIdIn(metadata));
      return {};
    },
    onUploadFinish: async (_request, upload) => {
      const id = entryIdIn(upload.metadata);
      try {
        const file = await files.adopt('video', join(files.incomingFolder, upload.id));
        await attach(records, files, { collection: 'journal-entries', id }, file);
      } finally {
        await removeUploadsOf(files, id);
      }
      return {};
    },
    // tus would put a file system error's text, with its path, in the reply.
    onResponseError: (_request, error) => {
      if (error instanceof HttpError) {
        return { status_code: error.statusCode, body: error.message };
      }
      return 'status_code' in error ? undefined : { status_code: 500, body: 'The upload failed. Try again' };
    },
  });

export const videoRoutes: Routes = (api, { settings }) => {
  const locker = new MemoryLocker();
  const routes: { method: HTTPMethods[]; url: string; schema: FastifySchema }[] = [
    { method: ['POST'], url: PATH, schema: { summary: 'Begin a tus upload. Its metadata names the entryId' } },
    {
      method: ['HEAD', 'PATCH', 'DELETE'],
      url: `${PATH}/:id`,
      schema: { summary: 'Resume or end a tus upload', params: z.object({ id: z.string().regex(/^[\w-]{1,80}$/) }) },
    },
  ];
  for (const route of routes) {
    api.route({
      ...route,
      handler: async ({ patient, raw }, reply) => {
        const files = new FileStore(settings, patient.id);
        await mkdir(files.incomingFolder, { recursive: true });
        reply.hijack();
        await tusServerFor(patient, files, locker).handle(raw, reply.raw);
      },
    });
  }
};
