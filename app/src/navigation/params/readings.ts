import type { LocalDate } from '@protocol/core/calendar';
import type { ReadingType } from '@protocol/core/records';

export type ReadingsParams = {
  /** Without a date, the reading is measured now. */
  ReadingEntry: { type: ReadingType; date?: LocalDate };
  ReadingEditor: { id: string };
  ReadingHistory: { type?: ReadingType } | undefined;
};
