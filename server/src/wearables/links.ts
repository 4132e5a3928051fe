import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { LocalDate } from '@protocol/core/calendar';
import type { Device, DeviceProblem, Provider } from '@protocol/core/records';
import type { Db } from '../db/database';
import { saving, type RecordStore } from '../records/recordStore';
import type { Secret } from '../secret';
import type { Tokens } from './providerApi';

export interface Link {
  user_id: string;
  provider: Provider;
  /** New with each consent, so that a run which began before it changes nothing after it. */
  grant_id: string;
  sealed_tokens: string;
  /** The first day that the next run reads. */
  read_from: LocalDate;
  /** A provider that limits our rate is left alone until then. */
  retry_at: number;
  /** How the last run ended, or `unread` until there has been one. */
  problem: DeviceProblem | 'unread' | null;
}

declare module '../db/tables' {
  interface Tables {
    device_links: Link;
    device_consents: { user_id: string; provider: Provider; state_hash: string; expires_at: number };
    device_runs: { user_id: string; started_at: number };
  }
}

/** The days of the first import. */
export const HISTORY_DAYS = 90;

const CIPHER = 'aes-256-gcm';

type LinkKey = Pick<Link, 'user_id' | 'provider'>;

// A key for each link, so that a sealed value is useless in any other row.
const keyOf = (secret: Secret, link: LinkKey): Buffer =>
  Buffer.from(secret.sign('device-tokens', `${link.user_id} ${link.provider}`), 'base64url');

export const sealTokens = (secret: Secret, link: LinkKey, { access, refresh, expiresAt }: Tokens): string => {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyOf(secret, link), nonce);
  const sealed = Buffer.concat([cipher.update(JSON.stringify({ access, refresh, expiresAt })), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64url');
};

/** Undefined if they were sealed under another secret, as after a restore without it. */
export const unsealTokens = (secret: Secret, link: Link): Tokens | undefined => {
  const bytes = Buffer.from(link.sealed_tokens, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, keyOf(secret, link), bytes.subarray(0, 12));
    decipher.setAuthTag(bytes.subarray(12, 28));
    return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString()) as Tokens;
  } catch {
    return undefined;
  }
};

export const linksOf = (db: Db, userId: string): Promise<Link[]> =>
  db.selectFrom('device_links').selectAll().where('user_id', '=', userId).execute();

/** False if the link was since disconnected or connected anew. */
export const updateLink = async (db: Db, link: Link, change: Partial<Link>): Promise<boolean> => {
  const { numUpdatedRows } = await db
    .updateTable('device_links')
    .set(change)
    .where('user_id', '=', link.user_id)
    .where('grant_id', '=', link.grant_id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};

/** Changes the record that phones see of a link. */
export const updateDevice = async (
  records: RecordStore,
  provider: Provider,
  change: Partial<Pick<Device, 'status' | 'lastSyncAt'>>,
): Promise<void> => {
  const stored = await records.get('devices', provider);
  await records.writeAll('server', [
    saving('devices', { status: 'disconnected', ...stored, id: provider, provider, ...change }),
  ]);
};
