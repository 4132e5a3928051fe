import { syncReplySchema, syncRequestSchema } from '@protocol/core/sync';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { sync } from './sync';

export const syncRoutes: Routes = (api, { now }) => {
  api.post(
    '/sync',
    {
      schema: {
        summary: 'Send queued writes and get the changes since a cursor',
        body: z.compile(syncRequestSchema),
        response: { 200: syncReplySchema },
      },
    },
    ({ patient, body }) => sync(patient.records, body, now),
  );
};
