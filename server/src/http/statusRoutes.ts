import { z } from 'zod';
import type { Routes } from './routes';

export const statusRoutes: Routes = (api, { db }) => {
  api.get(
    '/health',
    { schema: { summary: 'Readiness', response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await db.selectFrom('feeds').select('seq').limit(1).execute();
      return { status: 'ok' as const };
    },
  );
};
