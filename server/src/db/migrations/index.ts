import type { Migration } from 'kysely';
import { accounts } from './accounts';
import { clinic } from './clinic';
import { leases } from './leases';
import { logSummaries } from './logSummaries';
import { mergeNotes } from './mergeNotes';
import { namedFields } from './namedFields';
import { operations } from './operations';
import { passkeys } from './passkeys';
import { records } from './records';
import { signedIn } from './signedIn';
import { sensorDays } from './sensorDays';
import { uploadLocks } from './uploadLocks';
import { wearables } from './wearables';

const NO_CHANGE: Migration = { up: () => Promise.resolve() };

/** Run in the order of their names. A released migration never changes, so none imports code that may. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-records': records,
  '003-media': NO_CHANGE,
  '004-clinic': clinic,
  '005-wearables': wearables,
  '006-passkeys': NO_CHANGE,
  '007-passkeys': passkeys,
  '008-operations': operations,
  '009-upload-locks': uploadLocks,
  '010-named-fields': namedFields,
  '011-leases': leases,
  '012-merge-notes': mergeNotes,
  '014-sensor-days': sensorDays,
  '015-signed-in': signedIn,
  '016-log-summaries': logSummaries,
};
