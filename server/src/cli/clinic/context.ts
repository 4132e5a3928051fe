import { dateAt, type LocalDate } from '@protocol/core/calendar';
import { BackOffice } from '../../clinic/backOffice';
import type { Services } from '../../services';

export interface PatientContext {
  office: BackOffice;
  id: string;
  zone: string;
  today: LocalDate;
}

export const openOffice = (services: Services): Promise<BackOffice> => {
  const key = services.settings.environment.STAFF_KEY?.trim();
  if (!key) {
    throw new Error('Set STAFF_KEY to a key from "patient-protocol staff-key create NAME"');
  }
  return BackOffice.open(services, key);
};

export const openPatient = async (office: BackOffice, email: string): Promise<PatientContext> => {
  const id = await office.patientId('email', email.trim().toLowerCase());
  const zone = await office.timeZoneOf(id);
  return { office, id, zone, today: dateAt(office.services.now(), zone) };
};

export const outcome = (changed: number): string =>
  changed === 0 ? 'Nothing to change' : `Saved ${changed} ${changed === 1 ? 'change' : 'changes'}`;
