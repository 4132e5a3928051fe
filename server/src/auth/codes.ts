import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@protocol/core/calendar';
import { HttpError } from '../http/httpError';
import type { Services } from '../services';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

const hashesOf = ({ secret }: Services, email: string, code: string): { address_hash: string; code_hash: string } => ({
  address_hash: secret.sign('address', email),
  code_hash: secret.sign('code', `${email} ${code}`),
});

/** Replaces any earlier code for the address. Whether the address has an account plays no part. */
export const sendCode = async (services: Services, email: string): Promise<void> => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = { ...hashesOf(services, email, code), tries: 0, expires_at: services.now() + CODE_MINUTES * MINUTE_MS };
  await services.db
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(row))
    .execute();
  await services
    .mailer({
      to: email,
      subject: `${code} is your sign-in code`,
      text: `Your Patient Protocol sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this mail.`,
    })
    .catch(() => {
      throw new HttpError(503, 'The code could not be sent. Try again in a few minutes');
    });
};

export const redeemCode = async (services: Services, email: string, code: string): Promise<boolean> => {
  const { address_hash, code_hash } = hashesOf(services, email, code);
  // The try is counted before the code is compared, so parallel guesses get no extra turns.
  const counted = await services.db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('address_hash', '=', address_hash)
    .where('tries', '<', MOST_TRIES)
    .where('expires_at', '>', services.now())
    .executeTakeFirst();
  if (counted.numUpdatedRows === 0n) {
    return false;
  }
  const used = await services.db
    .deleteFrom('sign_in_codes')
    .where((eb) => eb.and({ address_hash, code_hash }))
    .executeTakeFirst();
  return used.numDeletedRows > 0n;
};
