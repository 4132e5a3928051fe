import { SYNC_PROTOCOL, syncReplySchema, syncRequestSchema } from '@protocol/core/sync';
import { z } from 'zod';
import { HttpError } from '../http/httpError';
import type { Routes } from '../http/routes';
import { pageTurns } from '../jobs/turns';
import { sync } from './sync';

/** Comes before the body is checked, since an older app's writes have another shape. */
const requireProtocol = async ({ body }: { body: unknown }): Promise<void> => {
  const { protocol = 0 } = (body ?? {}) as { protocol?: unknown };
  if (typeof protocol === 'number' && protocol < SYNC_PROTOCOL) {
    throw new HttpError(426, 'protocol: This app is too old for the server. Update it, and its changes will be sent');
  }
};

export const syncRoutes: Routes = (api, { now }) => {
  api.post(
    '/sync',
    {
      preValidation: requireProtocol,
      schema: {
        summary: 'Send queued writes and get the changes since a cursor',
        body: z.compile(syncRequestSchema),
        response: { 200: syncReplySchema },
      },
    },
    ({ patient, body }) => pageTurns.take(patient.id, () => sync(patient.records, body, now)),
  );
};
