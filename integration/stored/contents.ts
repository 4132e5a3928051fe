import { COLLECTION_NAMES } from '@protocol/core/records';
import { PAGE_KEYS } from '../../app/src/store/pageKeys';
import { queries } from '../../app/src/store/queries';
import { isDated } from '../../app/src/store/series';

export const KEPT_AT = '2026-01-06T12:00:00-05:00';

const RANGE = { from: '2025-12-01', to: '2026-01-31' };
const SUMMARIES = [PAGE_KEYS.marks(2025), PAGE_KEYS.marks(2026), PAGE_KEYS.dayCounts('readings')];

/** Every record on a phone, with the summaries that screens read and the refused changes. */
export const phoneContents = async ({ replica, database }) => {
  const contents = {};
  for (const series of COLLECTION_NAMES) {
    contents[series] = await replica.range(series, isDated(series) ? RANGE : undefined);
  }
  const summaries = await database.transact(async (tx) => {
    await tx.load(SUMMARIES);
    return SUMMARIES.map((key) => [...tx.page(key)]);
  });
  return { ...contents, summaries, refusals: await replica.read(queries.refusals) };
};
