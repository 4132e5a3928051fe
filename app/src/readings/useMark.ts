import { adviceFor, dependsOnOthers, targetClassOf, type Advice, type TargetClass } from '@protocol/core/readings';
import type { Reading, Targets } from '@protocol/core/records';
import { useRecordsBetween } from '../hooks/useRecords';
import { daysAround } from './recording';

/** An advice level stands in place of the target class, so that an urgent reading never reads "In target". */
export type Mark = Advice | TargetClass | null;

/** Undefined until all that it depends on has been read. */
export const useMark = (reading: Reading, targets: Targets | undefined): Mark | undefined => {
  const needsOthers = dependsOnOthers(reading);
  const others = useRecordsBetween('readings', needsOthers ? daysAround(reading.measuredAt) : undefined);
  if (!targets || (needsOthers && !others)) return undefined;
  return adviceFor(reading, others ?? [], targets) ?? targetClassOf(reading, targets);
};

export const adviceIn = (mark: Mark | undefined): Advice | undefined =>
  mark && typeof mark === 'object' ? mark : undefined;
