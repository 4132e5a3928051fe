import { DAY_MS, HOUR_MS } from '@protocol/core/calendar';
import type { Grant } from '@protocol/core/records';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { accountDeleted, HttpError } from '../http/httpError';
import { noteEnded, noteInUse } from '../operations/ledger';
import { hashToken, randomToken } from '../secret';
import type { Services } from '../services';
import { readUser } from './accounts';

type TokenPair = Omit<Grant, 'user'>;
type SessionRow = Tables['sessions'];

const TOKEN_LIFE_MS = HOUR_MS;
export const REFRESH_LIFE_MS = 180 * DAY_MS;

// A token names its user, so that a deleted account can be told from an ended session after its rows are gone.
const TOKEN_SHAPE = /^([\w-]{36})\.([\w-]{16})\.[\w-]{43}$/;

const signInAgain = (): HttpError =>
  new HttpError(401, 'Sign in again', { code: 'session-expired', headers: { 'www-authenticate': 'Bearer' } });

/** Derived from `seed`, so that a refresh which is sent twice gives the same pair both times. */
const pairFrom = ({ secret }: Services, session: Pick<SessionRow, 'id' | 'user_id'>, seed: string): TokenPair => ({
  token: `${session.user_id}.${session.id}.${secret.sign('token', seed)}`,
  refreshToken: `${session.user_id}.${session.id}.${secret.sign('refresh', seed)}`,
});

const hashesOf = (pair: TokenPair): Pick<SessionRow, 'token_hash' | 'refresh_hash'> => ({
  token_hash: hashToken(pair.token),
  refresh_hash: hashToken(pair.refreshToken),
});

const selectSession = prepared((db, id: string) => db.selectFrom('sessions').selectAll().where('id', '=', id));

const sessionNamedBy = async ({ db }: Services, token: string): Promise<SessionRow> => {
  const [, userId, sessionId] = TOKEN_SHAPE.exec(token) ?? [];
  if (!userId || !sessionId) {
    throw signInAgain();
  }
  const [session] = await selectSession(db, sessionId);
  if (session) {
    return session;
  }
  const note = await db
    .selectFrom('deleted_accounts')
    .select('id_hash')
    .where('id_hash', '=', hashToken(userId))
    .execute();
  throw note.length > 0 ? accountDeleted() : signInAgain();
};

export const startSession = async (services: Services, userId: string): Promise<TokenPair> => {
  const session = { id: randomToken(12), user_id: userId };
  const pair = pairFrom(services, session, randomToken());
  await services.db
    .insertInto('sessions')
    .values({ ...session, ...hashesOf(pair), refreshed_at: services.now() })
    .execute();
  await services.db.updateTable('users').set({ has_signed_in: 1 }).where('id', '=', userId).execute();
  // A ledger on a failing disk must not keep patients out. The next start tries again.
  await noteInUse(services.settings).catch(() => undefined);
  return pair;
};

/** What a sign-in ends with, by code or by passkey. */
export const grantFor = async (services: Services, userId: string): Promise<Grant> => ({
  ...(await startSession(services, userId)),
  user: await readUser(services, userId),
});

export const authenticate = async (services: Services, token: string): Promise<SessionRow> => {
  const session = await sessionNamedBy(services, token);
  if (session.token_hash !== hashToken(token) || services.now() >= session.refreshed_at + TOKEN_LIFE_MS) {
    throw signInAgain();
  }
  if (session.previous_refresh_hash) {
    // The new pair has arrived, so the refresh token before it is no longer needed.
    await services.db
      .updateTable('sessions')
      .set({ previous_refresh_hash: null })
      .where((eb) => eb.and({ id: session.id, token_hash: session.token_hash }))
      .execute();
  }
  return session;
};

export const refreshSession = async (services: Services, refreshToken: string): Promise<TokenPair> => {
  const session = await sessionNamedBy(services, refreshToken);
  const presented = hashToken(refreshToken);
  const pair = pairFrom(services, session, refreshToken);
  const { numUpdatedRows } = await services.db
    .updateTable('sessions')
    .set({ ...hashesOf(pair), previous_refresh_hash: presented, refreshed_at: services.now() })
    .where('id', '=', session.id)
    .where('refreshed_at', '>', services.now() - REFRESH_LIFE_MS)
    .where((eb) => eb.or({ refresh_hash: presented, previous_refresh_hash: presented }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw signInAgain();
  }
  return pair;
};

/** Takes a token that has run out too: signing out must not need a refresh first. */
export const endSession = async (services: Services, token: string): Promise<void> => {
  const session = await sessionNamedBy(services, token);
  if (session.token_hash !== hashToken(token)) {
    throw signInAgain();
  }
  await noteEnded(services.settings, 'session', session.id);
  await services.db.deleteFrom('sessions').where('id', '=', session.id).execute();
};
