import { dateAt, datesIn, earlierDate, laterDate, livedTimeAt, MINUTE_MS, shiftDate } from '@protocol/core/calendar';
import { RecordStore } from '../records/recordStore';
import type { Services } from '../services';
import { harvestWrites } from './harvestWrites';
import { HISTORY_DAYS, sealTokens, unsealTokens, updateDevice, updateLink, type Link } from './links';
import { ProviderFailure, type CallProvider } from './provider';
import type { ProviderApi, Tokens } from './providerApi';

const WINDOW_DAYS = 15;
const REREAD_DAYS = 7;

export interface LinkRun {
  services: Services;
  api: ProviderApi;
  link: Link;
  /** Called before each call to the provider. Throws if the run must stop. */
  carryOn: () => Promise<void>;
}

/** Refreshes at most once a run, and stores the new pair before using it: Oura's old one is then spent. */
const callerFor = ({ services, api, link, carryOn }: LinkRun, stored: Tokens): CallProvider => {
  let tokens = stored;
  const refresh = async (): Promise<void> => {
    await carryOn();
    tokens = await api.refresh(tokens);
    if (!(await updateLink(services.db, link, { sealed_tokens: sealTokens(services.secret, link, tokens) }))) {
      const isLinked =
        (await new RecordStore(services, link.user_id).get('devices', link.provider))?.status === 'connected';
      // A disconnect during the refresh could revoke only the spent pair.
      if (!isLinked) {
        await api.revoke(tokens);
      }
      throw new ProviderFailure('expired');
    }
  };
  return async (path, body) => {
    if (tokens === stored && tokens.expiresAt < services.now() + MINUTE_MS) {
      await refresh();
    }
    await carryOn();
    return api.call(tokens, path, body).catch(async (error: unknown) => {
      if (tokens !== stored || !(error instanceof ProviderFailure && error.kind === 'expired')) {
        throw error;
      }
      await refresh();
      return api.call(tokens, path, body);
    });
  };
};

/** Oldest days first, each window stored whole with the place to go on from, so a failure leaves no gap. */
const importDays = async (run: LinkRun, store: RecordStore, today: string): Promise<void> => {
  const { services, api, link } = run;
  const tokens = unsealTokens(services.secret, link);
  if (!tokens) {
    throw new ProviderFailure('expired');
  }
  const call = callerFor(run, tokens);
  let lastWithData = link.read_from;
  for (const from of datesIn({ from: link.read_from, to: today }, WINDOW_DAYS)) {
    const range = { from, to: earlierDate(shiftDate(from, WINDOW_DAYS - 1), today) };
    const harvest = await api.client.read(call, range);
    const shared = Object.values(harvest.figures).filter(Boolean);
    if (shared.length === 0 && !harvest.glucose) {
      throw new ProviderFailure('expired');
    }
    lastWithData = datesIn(range).findLast((date) => shared.some((byDay) => byDay.has(date))) ?? lastWithData;
    // A device can upload weeks late, so the days since its last figures are read again too.
    const unsettled = laterDate(
      earlierDate(lastWithData, shiftDate(today, -REREAD_DAYS)),
      shiftDate(today, -HISTORY_DAYS),
    );
    const isStillLinked = await store.transaction(async (records, db) => {
      const isCurrent = await updateLink(db, link, { read_from: earlierDate(unsettled, shiftDate(range.to, 1)) });
      if (isCurrent) {
        await records.write('server', await harvestWrites(records, link.provider, range, harvest));
      }
      return isCurrent;
    });
    if (!isStillLinked) {
      return;
    }
  }
};

/** Imports one link's days and records how it went. Gives the failure, if there was one. */
export const syncLink = async (run: LinkRun): Promise<Error | undefined> => {
  const { services, link } = run;
  const store = new RecordStore(services, link.user_id);
  const { timezone } = await store.profile();
  const error = await importDays(run, store, dateAt(services.now(), timezone)).then(
    () => undefined,
    (thrown: Error) => thrown,
  );
  const failure = error instanceof ProviderFailure ? error : error && new ProviderFailure('unavailable');
  await store.transaction(async (records, db) => {
    const problem = !failure || failure.kind === 'expired' ? null : failure.kind;
    const retryAt = failure?.retryAfterMs ? services.now() + failure.retryAfterMs : 0;
    if ((await updateLink(db, link, { problem, retry_at: retryAt })) && !problem) {
      const lastSyncAt = livedTimeAt(services.now(), timezone);
      await updateDevice(records, link.provider, failure ? { status: 'expired' } : { status: 'connected', lastSyncAt });
    }
  });
  return error;
};
