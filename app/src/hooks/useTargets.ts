import { DEFAULT_TARGETS, TARGETS_ID, type Targets } from '@protocol/core/records';
import { useRecord } from './useRecords';

/** The clinic's targets for this patient, or else the defaults. Undefined while they are being read. */
export const useTargets = (): Targets | undefined => {
  const stored = useRecord('targets', TARGETS_ID);
  return stored === null ? DEFAULT_TARGETS : stored;
};
