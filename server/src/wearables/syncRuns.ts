import { setTimeout as delay } from 'node:timers/promises';
import { livedTimeAt, MINUTE_MS } from '@protocol/core/calendar';
import type { DeviceSync, Provider } from '@protocol/core/records';
import type { FastifyBaseLogger } from 'fastify';
import type { Lease } from '../db/lease';
import type { RecordStore } from '../records/recordStore';
import type { Services } from '../services';
import { linksOf, type Link } from './links';
import { ProviderFailure } from './provider';
import type { ProviderApi } from './providerApi';
import { claimRun, isRunning, SYNC_INTERVAL_MS } from './runLock';
import { syncLink } from './syncLink';

// Well inside the app's 10 s timeout. A longer run goes on after the reply.
const REPLY_WITHIN_MS = 3000;

/** The syncs that this instance is running. */
export class SyncRuns {
  private readonly running = new Set<Promise<void>>();
  private readonly closing = new AbortController();

  constructor(
    private readonly services: Services,
    private readonly apis: Map<Provider, ProviderApi>,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Starts a run if one is allowed, and says where things stand. */
  async request(records: RecordStore): Promise<DeviceSync> {
    const hasWork = (await this.liveLinks(records)).length > 0;
    const lock = hasWork ? await claimRun(this.services, records.owner) : undefined;
    if (lock) {
      const run = this.run(records, lock)
        .catch((error: Error) => this.report(error))
        .finally(() => this.running.delete(run));
      this.running.add(run);
      await Promise.race([run, delay(REPLY_WITHIN_MS, undefined, { ref: false })]);
    }
    return this.describe(records, hasWork && !lock ? 'throttled' : 'done');
  }

  /** Lets calls in flight end, so that a refreshed token is never lost. */
  async close(): Promise<void> {
    this.closing.abort();
    await Promise.all(this.running);
  }

  private async liveLinks(records: RecordStore): Promise<[Link, ProviderApi][]> {
    const connected = (await records.all('devices')).filter(({ status }) => status === 'connected');
    return (await linksOf(this.services.db, records.owner)).flatMap((link): [Link, ProviderApi][] => {
      const api = this.apis.get(link.provider);
      return api && connected.some(({ provider }) => provider === link.provider) ? [[link, api]] : [];
    });
  }

  private async run(records: RecordStore, lock: Lease): Promise<void> {
    const { services } = this;
    const carryOn = async (): Promise<void> => {
      this.closing.signal.throwIfAborted();
      if ((await lock.renew()) === 'lost') {
        throw new Error('Another run took over');
      }
    };
    try {
      // Read again under the lock, for the newest tokens.
      for (const [link, api] of await this.liveLinks(records)) {
        const error = link.retry_at > services.now() ? undefined : await syncLink({ services, api, link, carryOn });
        if (error) {
          this.report(error, link.provider);
        }
      }
    } finally {
      await lock.release();
    }
  }

  /** Another error's message could quote a provider's reply, so only its name is logged. */
  private report(error: Error, provider?: Provider): void {
    this.log.warn(
      { provider, cause: error instanceof ProviderFailure ? error.message : error.name },
      'Device sync failed',
    );
  }

  private async describe(records: RecordStore, settled: DeviceSync['state']): Promise<DeviceSync> {
    const { db } = this.services;
    const run = await db.selectFrom('device_runs').selectAll().where('user_id', '=', records.owner).executeTakeFirst();
    const links = await linksOf(db, records.owner);
    // Rounded up, since the app shows it to the minute.
    const next = run && Math.ceil((run.started_at + SYNC_INTERVAL_MS) / MINUTE_MS) * MINUTE_MS;
    return {
      state: (await isRunning(this.services, records.owner)) ? 'running' : settled,
      nextSyncAt: next ? livedTimeAt(next, (await records.profile()).timezone) : null,
      devices: (await records.all('devices')).map((device) => {
        const link = links.find(({ provider }) => provider === device.provider);
        const problem = link && (this.apis.has(link.provider) ? link.problem : 'setup');
        return { ...device, problem: problem === 'unread' ? null : (problem ?? null), isUnread: problem === 'unread' };
      }),
    };
  }
}
