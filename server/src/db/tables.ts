import type { Collection, Task } from '@protocol/core/records';
import type { Generated, Kysely } from 'kysely';

// Times are milliseconds since 1970. A part with tables of its own adds them to `Tables` by declaration merging.

/** For work that treats every table alike. */
export type AnyRow = Record<string, unknown>;
export type AnyDb = Kysely<Record<string, AnyRow>>;

export interface RecordsTable {
  owner: string;
  collection: Collection;
  id: string;
  /** Its place in the owner's feed of changes. */
  seq: number;
  stamp: number;
  /** Empty if the record belongs to no day, and null for a delete marker. */
  day: string | null;
  /** The fields by name, as JSON, or null for a delete marker. */
  data: string | null;
  /** The side that a task belongs to. It outlives a delete. */
  task_source: Task['source'] | null;
  /** JSON: the stamps, as sent, of writes that the server lowered. */
  lowered_stamps: string | null;
  /** JSON: what the conflict rule remembers of a row that was edited or written twice. See `MergeNotes`. */
  merge_notes: string | null;
}

export interface Tables {
  users: { id: string; email: string; created_at: number; has_signed_in: Generated<0 | 1> };
  deleted_accounts: { id_hash: string; deleted_at: number };
  sessions: {
    id: string;
    user_id: string;
    token_hash: string;
    refresh_hash: string;
    previous_refresh_hash: string | null;
    refreshed_at: number;
  };
  sign_in_codes: { address_hash: string; code_hash: string; tries: number; expires_at: number };
  rate_limits: { key: string; count: number; expires_at: number };
  feeds: { owner: string; epoch: string; seq: number };
  records: RecordsTable;
  passkeys: {
    id: string;
    user_id: string;
    /** The authenticator's own id, and its key in COSE form, both as base64url. */
    credential_id: string;
    public_key: string;
    counter: number;
    platform: 'ios' | 'android' | 'web';
    created_at: number;
    last_used_at: number | null;
  };
  /** `user_id` is set for adding a passkey, and null for signing in. */
  passkey_challenges: { challenge_hash: string; user_id: string | null; expires_at: number };
  staff_keys: { name: string; key_hash: string; created_at: number; revoked_at: number | null };
  staff_changes: {
    at: number;
    key_name: string;
    patient_id: string | null;
    action: string;
    subject: string;
    summary: string | null;
  };
  /** Accounts that were made without a time zone, until one is given. */
  unknown_zones: { user_id: string };
  /** Facts about this installation as a whole. */
  installation: { name: 'ledger' | 'origin' | 'folder'; value: string };
  leases: { user_id: string; name: string; holder: string; held_until: number; is_wanted: 0 | 1 };
}
