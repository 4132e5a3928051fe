import { changeLine, counted, type Change, type PatientDetails } from '@protocol/core/office';
import { BackOffice } from '../../clinic/backOffice';
import type { Services } from '../../services';

export interface PatientContext extends PatientDetails {
  office: BackOffice;
}

export const openOffice = (services: Services): Promise<BackOffice> => {
  const key = services.settings.environment.STAFF_KEY?.trim();
  if (!key) {
    throw new Error('Set STAFF_KEY to a key from "patient-protocol staff-key create NAME"');
  }
  return BackOffice.open(services, key);
};

export const openPatient = async (office: BackOffice, email: string): Promise<PatientContext> => ({
  office,
  ...(await office.patient('email', email.trim().toLowerCase())),
});

/** Old beside new, then any notes, then whether it was saved. */
export const outcome = (
  { isDryRun }: BackOffice,
  changes: readonly Change[],
  notes: readonly string[] = [],
): string => {
  const count = counted(changes.length, 'change');
  const saved = isDryRun ? `Dry run: ${count}, not saved` : `Saved ${count}`;
  return [...changes.map(changeLine), ...notes, changes.length > 0 ? saved : 'Nothing to change'].join('\n');
};
