import { toDayNumber, type DateRange, type LocalDate } from '../calendar';
import { compareText } from '../order';
import type { Absence } from '../records';

const covers = ({ from, to }: Absence, date: LocalDate): boolean => from <= date && (!to || date <= to);

const compareAbsences = (a: Absence, b: Absence): number => compareText(a.from, b.from) || compareText(a.id, b.id);

/** Where entries overlap, the one that began last gives the reason. */
export const absenceOn = (absences: readonly Absence[], date: LocalDate): Absence | undefined =>
  absences
    .filter((absence) => covers(absence, date))
    .sort(compareAbsences)
    .at(-1);

/** As `absenceOn` for a whole range, by day number. */
export const awayDaysIn = (absences: readonly Absence[], range: DateRange): ReadonlyMap<number, Absence> => {
  const [first, last] = [toDayNumber(range.from), toDayNumber(range.to)];
  const days = new Map<number, Absence>();
  for (const absence of [...absences].sort(compareAbsences)) {
    const end = absence.to ? Math.min(last, toDayNumber(absence.to)) : last;
    for (let day = Math.max(first, toDayNumber(absence.from)); day <= end; day++) {
      days.set(day, absence);
    }
  }
  return days;
};

export const isSilencedOn = (absences: readonly Absence[], date: LocalDate): boolean =>
  absences.some((absence) => absence.silenceReminders && covers(absence, date));
