import { syncReplySchema, syncRequestSchema } from '@protocol/core/sync';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../http/routes';
import { sync } from './sync';

export const syncRoutes: Routes = (api, { now }) => {
  api.post(
    '/sync',
    {
      schema: {
        summary: 'Send queued writes and get the changes since a cursor',
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ patient, body }, reply) => {
      const json = await sync(patient.records, body, now);
      return (reply as FastifyReply).type('application/json').send(json);
    },
  );
};
