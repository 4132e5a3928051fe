import type { Migration } from 'kysely';
import { accounts } from './accounts';
import { clinic } from './clinic';
import { media } from './media';
import { records } from './records';
import { wearables } from './wearables';

/** Run in the order of their names. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-records': records,
  '003-media': media,
  '004-clinic': clinic,
  '005-wearables': wearables,
};
