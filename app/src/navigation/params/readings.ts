import type { ReadingType } from '@protocol/core/records';

export type ReadingsParams = {
  ReadingEntry: { type: ReadingType };
  ReadingEditor: { id: string };
  ReadingHistory: { type?: ReadingType } | undefined;
};
