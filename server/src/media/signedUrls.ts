import { timingSafeEqual } from 'node:crypto';
import fastifyStatic from '@fastify/static';
import { HOUR_MS } from '@protocol/core/calendar';
import { z } from 'zod';
import { HttpError, notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { LIBRARY } from '../records/feeds';
import type { Services } from '../services';
import { fileIdField, FileStore } from './fileStore';

const OWN_FILE_MS = HOUR_MS / 4;
// A player asks for ranges all through a town hall, and the library holds no health data.
const LIBRARY_FILE_MS = 6 * HOUR_MS;

const signatureOf = ({ secret }: Services, owner: string, fileId: string, expires: number): string =>
  secret.sign('media', `${owner}/${fileId}/${expires}`);

export const signingRoutes: Routes = (api, services) => {
  api.get(
    '/media/files/:fileId/url',
    {
      schema: {
        summary: "A short-lived address, relative to the server, of a file that is the patient's or the library's",
        params: z.object({ fileId: z.string() }),
        response: { 200: z.object({ url: z.string(), expiresAt: z.string() }) },
      },
    },
    async ({ patient, params: { fileId } }) => {
      for (const owner of [patient.id, LIBRARY]) {
        if (await new FileStore(services.settings, owner).has(fileId)) {
          const expires = services.now() + (owner === LIBRARY ? LIBRARY_FILE_MS : OWN_FILE_MS);
          const signature = signatureOf(services, owner, fileId, expires);
          return {
            url: `/media/signed/${owner}/${fileId}?expires=${expires}&signature=${signature}`,
            expiresAt: new Date(expires).toISOString(),
          };
        }
      }
      throw notFound();
    },
  );
};

export const signedFileRoutes: Routes = async (api, services) => {
  await api.register(fastifyStatic, { serve: false, cacheControl: false });
  api.get(
    '/media/signed/:owner/:fileId',
    {
      compress: false,
      schema: {
        summary: 'A file, or a range of it, by its signed address',
        params: z.object({ owner: z.string(), fileId: fileIdField }),
        querystring: z.object({ expires: z.coerce.number().int(), signature: z.string().regex(/^[\w-]{43}$/) }),
      },
    },
    ({ params: { owner, fileId }, query: { expires, signature } }, reply) => {
      const expected = signatureOf(services, owner, fileId, expires);
      if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expected)) || expires < services.now()) {
        throw new HttpError(403, 'This address is no longer valid. Ask for a new one');
      }
      return reply
        .headers({ 'cache-control': 'private, no-store', 'x-content-type-options': 'nosniff' })
        .sendFile(fileId, new FileStore(services.settings, owner).folder);
    },
  );
};
