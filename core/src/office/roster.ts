import { plainName } from '../csv';
import type { RosterEntry } from './replies';

/** Gives a search for patients whose name and address hold every word, whatever its letter case and accents. */
export const rosterSearch = (patients: readonly RosterEntry[]): ((query: string) => RosterEntry[]) => {
  const texts = patients.map(({ displayName, email }) => plainName(`${displayName} ${email}`));
  return (query) => {
    const words = plainName(query).split(' ');
    return patients.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
};
