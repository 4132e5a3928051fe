import type { Services } from '../services';
import { REFRESH_LIFE_MS } from './sessions';

export const dropExpiredSignIns = async ({ db, now }: Services): Promise<void> => {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', now()).execute();
  await db.deleteFrom('passkey_challenges').where('expires_at', '<=', now()).execute();
  await db.deleteFrom('rate_limits').where('expires_at', '<=', now()).execute();
  await db
    .deleteFrom('sessions')
    .where('refreshed_at', '<=', now() - REFRESH_LIFE_MS)
    .execute();
};
