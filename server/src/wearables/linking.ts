import { dateAt, earlierDate, MINUTE_MS, shiftDate } from '@protocol/core/calendar';
import type { Provider } from '@protocol/core/records';
import { HttpError, notFound } from '../http/httpError';
import { noteEnded } from '../operations/ledger';
import type { RecordStore } from '../records/recordStore';
import { hashToken, randomToken } from '../secret';
import type { Services } from '../services';
import { HISTORY_DAYS, linksOf, sealTokens, updateDevice, type Link } from './links';
import { ProviderFailure } from './provider';
import type { ProviderApi, Tokens } from './providerApi';

// Long enough to find a forgotten password.
const CONSENT_LIFE_MS = 30 * MINUTE_MS;

const REFUSALS: Record<ProviderFailure['kind'], [status: number, message: string]> = {
  expired: [409, 'Nothing was connected. Please try again, and allow access to your data when asked.'],
  membership: [409, 'This account has no health profile yet. Set it up in your device’s own app, then try again.'],
  setup: [409, 'The device’s maker refused your clinic’s settings. Please tell your care team.'],
  unavailable: [502, 'The device’s maker did not answer. Please try again in a few minutes.'],
};

/** The PKCE verifier follows from the state and the server's secret, so it is never stored. */
const verifierOf = ({ secret }: Services, state: string): string => secret.sign('device-verifier', state);

/** Gives the consent page's address. The state begins with where the patient must be sent back to. */
export const beginLink = async (
  services: Services,
  userId: string,
  api: ProviderApi,
  { redirectUri, returnTo }: { redirectUri: string; returnTo: string },
): Promise<string> => {
  const state = `${returnTo}.${randomToken()}`;
  const consent = { state_hash: hashToken(state), expires_at: services.now() + CONSENT_LIFE_MS };
  await services.db
    .insertInto('device_consents')
    .values({ user_id: userId, provider: api.provider, ...consent })
    .onConflict((conflict) => conflict.columns(['user_id', 'provider']).doUpdateSet(consent))
    .execute();
  return api.consentUrl(redirectUri, state, verifierOf(services, state));
};

const obtainTokens = async (api: ProviderApi, code: string, redirectUri: string, verifier: string): Promise<Tokens> => {
  const tokens = await api.exchange(code, redirectUri, verifier);
  if (!tokens.isUseful) {
    throw new ProviderFailure('expired');
  }
  if (api.client.accountPath) {
    await api.call(tokens, api.client.accountPath);
  }
  return tokens;
};

/** Works once, and only for the patient who began it. */
export const completeLink = async (
  services: Services,
  store: RecordStore,
  api: ProviderApi,
  { redirectUri, state, code }: { redirectUri: string; state: string; code: string },
): Promise<void> => {
  const key = { user_id: store.owner, provider: api.provider };
  // The state is spent first: Oura revokes its tokens if a code is tried twice.
  const { numDeletedRows } = await services.db
    .deleteFrom('device_consents')
    .where((eb) => eb.and({ ...key, state_hash: hashToken(state) }))
    .where('expires_at', '>', services.now())
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) {
    throw new HttpError(404, 'state: This connection was not started here, or is too old. Connect again.');
  }
  const tokens = await obtainTokens(api, code, redirectUri, verifierOf(services, state)).catch((error: unknown) => {
    throw error instanceof ProviderFailure ? new HttpError(...REFUSALS[error.kind]) : error;
  });
  await store.transaction(async (records, db) => {
    const firstDay = shiftDate(dateAt(services.now(), (await records.profile()).timezone), 1 - HISTORY_DAYS);
    const earlier = (await linksOf(db, store.owner)).find(({ provider }) => provider === api.provider);
    const link = {
      grant_id: randomToken(12),
      sealed_tokens: sealTokens(services.secret, key, tokens),
      read_from: earlierDate(earlier?.read_from ?? firstDay, firstDay),
      retry_at: 0,
      problem: 'unread' as const,
    };
    await db
      .insertInto('device_links')
      .values({ ...key, ...link })
      .onConflict((conflict) => conflict.columns(['user_id', 'provider']).doUpdateSet(link))
      .execute();
    await updateDevice(records, api.provider, { status: 'connected' });
  });
};

/** Gives the link that was removed, for its tokens to be revoked. The days already stored stay. */
export const removeLink = ({ settings }: Services, store: RecordStore, provider: Provider): Promise<Link | undefined> =>
  store.transaction(async (records, db) => {
    if (!(await records.get('devices', provider))) {
      throw notFound();
    }
    await updateDevice(records, provider, { status: 'disconnected' });
    const link = await db
      .deleteFrom('device_links')
      .where((eb) => eb.and({ user_id: store.owner, provider }))
      .returningAll()
      .executeTakeFirst();
    if (link) {
      // A restore from a backup must not connect it again.
      await noteEnded(settings, 'device-link', link.grant_id);
    }
    return link;
  });
