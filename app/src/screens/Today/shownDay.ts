import { gradeOf, type DayAdherence } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { GRADES } from '../../constants/grades';

export interface ShownDay {
  date: LocalDate;
  today: LocalDate;
}

/** A day is graded once it is over or nothing is left to do, so that no morning starts out as "Low". */
export const gradeOfDay = (day: DayAdherence, today: LocalDate): (typeof GRADES)['good'] | undefined =>
  day.percent !== null && (day.date < today || day.done + day.skipped === day.due)
    ? GRADES[gradeOf(day.percent)]
    : undefined;
