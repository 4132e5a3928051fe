import type { Provider } from '@protocol/core/records';
import { removing, type ListPosition, type RecordStore } from '../records/recordStore';
import { updateDevice } from './links';

const AT_A_TIME = 100;

/** Removes every day and glucose value that came from a provider, in parts, so that other patients do not wait. */
export const removeFigures = async (records: RecordStore, provider: Provider): Promise<void> => {
  for (const collection of ['wearable-days', 'sensor-days'] as const) {
    for (let place: ListPosition | null = ['', '']; place;) {
      const { items, next }: { items: { id: string }[]; next: ListPosition | null } = await records.page(
        collection,
        place,
        AT_A_TIME,
      );
      const writes = items.filter(({ id }) => id.startsWith(`${provider}:`)).map(({ id }) => removing(collection, id));
      await records.writeAll('server', writes);
      place = next;
    }
  }
  await updateDevice(records, provider, { lastSyncAt: null });
};
