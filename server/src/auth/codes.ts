import { randomInt } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@protocol/core/calendar';
import type { FastifyBaseLogger } from 'fastify';
import { HttpError } from '../http/httpError';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { accountIdOf } from './accounts';
import { countRequest, uncountRequest, type RateLimit } from './rateLimit';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;
const CODES_PER_ADDRESS: RateLimit[] = [
  { name: 'codes per hour', most: 10, windowMs: HOUR_MS },
  { name: 'codes per day', most: 30, windowMs: DAY_MS },
];

const hashesOf = ({ secret }: Services, email: string, code: string): { address_hash: string; code_hash: string } => ({
  address_hash: secret.sign('address', email),
  code_hash: secret.sign('code', `${email} ${code}`),
});

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your sign-in code`,
  text: `Your Patient Protocol sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. Never tell it to anyone.\nIf you did not ask for it, you can ignore this mail.`,
});

const strangerMail = (to: string): Mail => ({
  to,
  subject: 'Use the e-mail address that your clinic has',
  text: 'Someone asked to sign in to Patient Protocol with this address. The clinic does not have it, so there is no code.\n\nIf that was you, go back to the app and use the address that your clinic has for you. If you are not sure which one that is, ask the clinic.\nIf it was not you, you can ignore this mail.',
});

const maySignIn = async (services: Services, email: string): Promise<boolean> =>
  services.settings.signUp === 'open' || (await accountIdOf(services, email)) !== undefined;

const send = (services: Services, mail: Mail, log: FastifyBaseLogger): Promise<void> =>
  services.mailer(mail).catch((err: unknown) => {
    log.error({ err }, 'mail could not be sent');
    throw new HttpError(503, 'The code could not be sent. Check the address, and try again in a few minutes', {
      code: 'mail-failed',
    });
  });

/**
 * Replaces any earlier code for the address. A stranger's takes the same steps, with another mail, so that
 * neither the reply nor its timing tells who is enrolled.
 * If the mail fails, the earlier code still works and the try counts against no limit of the address.
 */
export const sendCode = async (services: Services, email: string, log: FastifyBaseLogger): Promise<void> => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const counted: RateLimit[] = [];
  try {
    for (const limit of CODES_PER_ADDRESS) {
      await countRequest(services, limit, email);
      counted.push(limit);
    }
    await send(services, (await maySignIn(services, email)) ? codeMail(email, code) : strangerMail(email), log);
  } catch (error) {
    await Promise.all(counted.map((limit) => uncountRequest(services, limit, email)));
    throw error;
  }
  const row = { ...hashesOf(services, email, code), tries: 0, expires_at: services.now() + CODE_MINUTES * MINUTE_MS };
  await services.db
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(row))
    .execute();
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
  return used.numDeletedRows > 0n && maySignIn(services, email);
};
