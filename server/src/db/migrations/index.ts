import type { Migration } from 'kysely';
import { accounts } from './accounts';
import { records } from './records';

/** Run in the order of their names. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-records': records,
};
