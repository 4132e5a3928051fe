import type { NewAccount } from '../auth/accounts';
import { parseOrRefuse } from '../http/httpError';
import { newPatientSchema } from './roster';
import { at, readStaffFile, refusal } from './staffFile';

const COLUMNS = {
  email: [/^(patient )?e ?mail( address)?$/],
  name: ['name', 'full name', 'display name', 'displayname', 'patient', 'patient name'],
  first: ['first name', 'firstname', 'first', 'given name', 'forename'],
  last: ['last name', 'lastname', 'last', 'family name', 'surname'],
  zone: ['time zone', 'timezone', 'zone'],
};

/** Other columns, such as a date of birth, are ignored. Throws at the first bad row, and names its line. */
export const readRosterFile = (text: string): NewAccount[] => {
  const lines = new Map<string, number>();
  const { rows } = readStaffFile(text, COLUMNS, { column: 'email', heading: 'Email', mostRows: 10_000 });
  return rows.map(({ line, get }) =>
    at(`Line ${line}`, () => {
      const account = parseOrRefuse(newPatientSchema, {
        email: get('email'),
        displayName: (get('name') || `${get('first')} ${get('last')}`).replace(/[\s\p{Cc}]+/gu, ' '),
        timezone: get('zone') || undefined,
      });
      // Two patients on one address would share one account, and each other's supplements.
      if (lines.has(account.email)) {
        throw refusal(`email: Line ${lines.get(account.email)} has this address too. Each patient needs their own`);
      }
      lines.set(account.email, line);
      return account;
    }),
  );
};
