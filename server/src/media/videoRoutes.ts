import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { attachmentId } from '@protocol/core/media';
import { idField } from '@protocol/core/records';
import { FileStore as TusStore } from '@tus/file-store';
import { Server, type Upload } from '@tus/server';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError, parseOrRefuse } from '../http/httpError';
import type { Routes } from '../http/routes';
import type { RecordStore } from '../records/recordStore';
import { attach, requireRecord } from './attachments';
import { checkSize, FileStore } from './fileStore';
import { checkQuota } from './quota';
import { newUploadId, removeUploadsOf } from './unfinishedUploads';
import { withUploadLock } from './uploadLock';

const PATH = '/media/video';

const metadataSchema = z.object({ entryId: idField });

const entryIdIn = (metadata: unknown): string => parseOrRefuse(metadataSchema, metadata ?? {}).entryId;

const admit = async (records: RecordStore, files: FileStore, { metadata, size }: Upload): Promise<object> => {
  if (!size) {
    throw new HttpError(400, 'Upload-Length: Give the size of the video');
  }
  checkSize('video', size);
  const id = entryIdIn(metadata);
  await requireRecord(records, 'journal-entries', id);
  await removeUploadsOf(files, id);
  await checkQuota(records, files, attachmentId('journal-entries', id), size);
  return {};
};

const finish = async (records: RecordStore, files: FileStore, upload: Upload): Promise<object> => {
  const id = entryIdIn(upload.metadata);
  try {
    const file = await files.adopt('video', join(files.incomingFolder, upload.id));
    await attach(records, files, { collection: 'journal-entries', id }, file);
  } finally {
    await removeUploadsOf(files, id);
  }
  return {};
};

// tus's own bridge to Node never returns once a connection has dropped, which would hold the lock for good.
const asWebRequest = ({ method, headers, raw }: FastifyRequest): Request =>
  new Request(`http://localhost${PATH}`, {
    method,
    headers: headers as Record<string, string>,
    body: method === 'HEAD' ? undefined : raw.iterator({ destroyOnReturn: false }),
    duplex: 'half',
  });

const asTusReply = ({ statusCode, body }: HttpError): { status_code: number; body: string } => ({
  status_code: statusCode,
  body: JSON.stringify(body),
});

/** tus sees only this patient's folder, so another's upload is not found, whatever the method. */
const serve = async (request: FastifyRequest, files: FileStore, id?: string): Promise<Response> => {
  const { records } = request.patient;
  await mkdir(files.incomingFolder, { recursive: true });
  const datastore = new TusStore({ directory: files.incomingFolder });

  // A server that died after the last byte left the upload whole but not attached. Told that all has arrived, the
  // phone discards its copy, so it is attached first.
  const found = id && request.method === 'HEAD' && (await datastore.getUpload(id).catch(() => undefined));
  if (found && found.offset === found.size) {
    await finish(records, files, found);
    const size = String(found.size);
    return new Response(null, { headers: { 'tus-resumable': '1.0.0', 'upload-offset': size, 'upload-length': size } });
  }

  const tus = new Server({
    path: PATH,
    datastore,
    relativeLocation: true,
    allowedOrigins: () => false,
    getFileIdFromRequest: () => id,
    namingFunction: (_request, metadata) => newUploadId(entryIdIn(metadata)),
    onUploadCreate: (_request, upload) => admit(records, files, upload),
    onUploadFinish: (_request, upload) => finish(records, files, upload),
    onResponseError: (_request, error) => {
      if (error instanceof HttpError) {
        return asTusReply(error);
      }
      if ('status_code' in error && error.status_code < 500) {
        return undefined;
      }
      request.log.error({ route: request.routeOptions.url, err: error }, 'upload failed');
      // tus would put a file system error's text, with its path, in the reply.
      return asTusReply(new HttpError(500, 'The upload failed. Try again'));
    },
  });
  return tus.handleWeb(asWebRequest(request));
};

export const videoRoutes: Routes = (api, services) => {
  const filesOf = ({ patient }: FastifyRequest): FileStore => new FileStore(services.settings, patient.id);
  api.post(
    PATH,
    { compress: false, schema: { summary: 'Begin a tus upload. Its metadata names the entryId' } },
    (request) => serve(request, filesOf(request)),
  );
  api.route({
    method: ['HEAD', 'PATCH', 'DELETE'],
    url: `${PATH}/:id`,
    compress: false,
    schema: { summary: 'Resume or end a tus upload', params: z.object({ id: z.string().regex(/^[\w-]{1,80}$/) }) },
    handler: (request) => {
      const { patient, params, raw } = request;
      return withUploadLock(
        services,
        { user_id: patient.id, name: `upload/${params.id}` },
        {
          work: () => serve(request, filesOf(request), params.id),
          // A request that has arrived whole is about to end by itself.
          interrupt: () => void (raw.complete || raw.destroy(new Error('A newer request took the upload over'))),
        },
      );
    },
  });
};
