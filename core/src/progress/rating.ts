import { absenceOn, percentOf, verdictOf, withToDo, type DayAdherence, type Share } from '../adherence';
import type { LocalDate } from '../calendar';
import type { Absence } from '../records';

export interface RatedShare extends Share {
  /** The reason that stands in place of its grade. */
  away?: Absence['reason'];
  daysAway?: number;
}

/** The days' total, for a comparison. */
export const totalWithoutDaysAway = (
  days: readonly DayAdherence[],
  today: LocalDate,
  absences: readonly Absence[],
): Share => {
  const present = days.filter(({ date }) => !absenceOn(absences, date));
  const sum = (count: 'due' | 'done'): number => present.reduce((total, day) => total + day[count], 0);
  return withToDo({ due: sum('due'), done: sum('done'), percent: percentOf(sum('done'), sum('due')) }, present, today);
};

/**
 * Readies the share of some days for showing. It keeps its percentage. A day away has its reason in place of a
 * grade, and so has a longer stretch whose grade would be another without such days.
 */
export const rate = <Counts extends Share>(
  share: Counts,
  days: readonly DayAdherence[],
  today: LocalDate,
  absences: readonly Absence[],
): Counts & RatedShare => {
  const counted = withToDo(share, days, today);
  const lived = days.length > 1 ? days.filter(({ date }) => date <= today) : days;
  const reasons = lived.flatMap(({ date }) => absenceOn(absences, date)?.reason ?? []);
  if (reasons.length === 0) return counted;
  const verdict = verdictOf(totalWithoutDaysAway(lived, today, absences));
  const isGraded = verdict !== undefined && verdict === verdictOf(counted);
  const reason = new Set(reasons).size === 1 ? reasons[0] : 'other';
  return { ...counted, daysAway: reasons.length, away: isGraded ? undefined : reason };
};
