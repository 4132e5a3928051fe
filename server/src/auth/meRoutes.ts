import { setTimeout as wait } from 'node:timers/promises';
import { livedTimeField, PROFILE_ID, profileFields, userSchema } from '@protocol/core/records';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { readUser } from './accounts';
import { endAccount, eraseHistory } from './eraseAccount';

// Many years take longer to erase than a phone waits, so the rest goes after the reply.
const ERASURE_WAIT_MS = 3000;

export const meRoutes: Routes = (api, services) => {
  api.get('/me', { schema: { summary: 'The signed-in user', response: { 200: userSchema } } }, ({ patient }) =>
    readUser(services, patient.id),
  );

  api.put(
    '/me',
    {
      schema: {
        summary: 'Change settings. Fields that are left out stay as they are',
        body: z.object({ ...profileFields, updatedAt: livedTimeField }).partial(),
        response: { 200: userSchema },
      },
    },
    async ({ patient, body: { updatedAt, ...changes } }) => {
      await patient.records.transaction(async (records) => {
        const record = { ...(await records.profile()), ...changes };
        const stamp = updatedAt ? Date.parse(updatedAt) : null;
        await records.writeAll('patient', [{ collection: 'profile', id: PROFILE_ID, stamp, record }]);
      });
      return readUser(services, patient.id);
    },
  );

  api.delete('/me', { schema: { summary: 'Delete the account and all its data' } }, async ({ patient }, reply) => {
    await endAccount(services, patient.id);
    const erased = eraseHistory(services, patient.id).catch((err: unknown) =>
      api.log.warn({ err }, 'erasure cut short'),
    );
    await Promise.race([erased, wait(ERASURE_WAIT_MS, undefined, { ref: false })]);
    return reply.code(204).send();
  });
};
