import type { DateRange } from '@protocol/core/calendar';
import type { Taking } from '@protocol/core/records';
import { queries, type Query } from '../store/queries';

/** The as-needed takings of these days, in no set order. */
export const takingsIn = (range: DateRange): Query<Taking[]> => queries.range('takings', range);
