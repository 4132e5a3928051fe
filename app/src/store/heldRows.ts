import { COLLECTIONS, isCollection, providerOfId } from '@protocol/core/records';
import type { Row } from '@protocol/core/sync';
import { LOCATIONS_PREFIX, RECORDS_PREFIX } from './pageKeys';
import type { Location } from './locations';
import type { Entry } from './pageFiles';
import type { Transaction } from './transaction';

const isAssignedTask = ({ collection, fields }: Row): boolean =>
  collection === 'tasks' && fields?.source === 'assigned';

const isPatients = (row: Row): boolean =>
  COLLECTIONS[row.collection].writers.includes('patient') && !isAssignedTask(row);

/** Every record and delete marker on this device, but for a wearable's figures, by who may write it. */
export const heldRows = async (tx: Transaction): Promise<{ own: Row[]; published: Row[] }> => {
  const rows: Row[] = [];
  for (const key of await tx.storedKeys()) {
    const collection = key.split('/')[1] ?? '';
    if (!isCollection(collection) || collection === 'wearable-days') {
      continue;
    }
    await tx.load([key]);
    if (key.startsWith(RECORDS_PREFIX)) {
      tx.page<Entry>(key).forEach((entry) => {
        if (collection !== 'sensor-days' || !providerOfId(entry.id)) {
          rows.push({ ...entry, collection });
        }
      });
    } else if (key.startsWith(LOCATIONS_PREFIX)) {
      tx.page<Location>(key).forEach((location, id) => {
        if (typeof location === 'number') {
          rows.push({ collection, id, stamp: location, fields: null });
        }
      });
    }
  }
  return {
    own: rows.filter((row) => row.stamp > 0 && isPatients(row)),
    published: rows.filter((row) => !isPatients(row)),
  };
};
