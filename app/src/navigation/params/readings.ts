import type { ReadingType } from '@protocol/core/records';

export type ReadingsParams = {
  ReadingEntry: { type: ReadingType };
};
