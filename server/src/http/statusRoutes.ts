import { z } from 'zod';
import { requireDatabase } from '../db/health';
import type { Routes } from './routes';

export const statusRoutes: Routes = (api, { db }) => {
  api.get(
    '/health',
    { schema: { summary: 'Readiness', response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await requireDatabase(db);
      return { status: 'ok' as const };
    },
  );
};
