import { fromDayNumber, mondayOf, toDayNumber, weekOf, type DateRange, type LocalDate } from '../calendar';
import { forEachDue } from './dueDays';
import type { Marks } from './marks';
import { percentOf } from './percent';
import type { Plan } from './plan';

export interface DayAdherence {
  date: LocalDate;
  due: number;
  done: number;
  skipped: number;
  percent: number | null;
}

export interface WeekAdherence {
  monday: LocalDate;
  due: number;
  done: number;
  percent: number | null;
  /** The only figure that counts days after today. */
  fullWeekDue: number;
}

export interface Adherence {
  days: DayAdherence[];
  weeks: WeekAdherence[];
}

export const wholeWeeksOf = ({ from, to }: DateRange): DateRange => ({ from: mondayOf(from), to: weekOf(to).to });

/** The days of the range and the whole weeks that it touches. `marks` must cover `wholeWeeksOf(range)`. */
export const adherenceIn = (plan: Plan, marks: Marks, range: DateRange, today: LocalDate): Adherence => {
  const whole = wholeWeeksOf(range);
  const [first, last, lastCounted] = [toDayNumber(whole.from), toDayNumber(whole.to), toDayNumber(today)];
  const days: DayAdherence[] = [];
  const weeks: WeekAdherence[] = [];
  for (let day = first; day <= last; day++) {
    const date = fromDayNumber(day);
    days.push({ date, due: 0, done: 0, skipped: 0, percent: null });
    if ((day - first) % 7 === 0) {
      weeks.push({ monday: date, due: 0, done: 0, percent: null, fullWeekDue: 0 });
    }
  }

  forEachDue(plan, marks, whole, (_task, dayNumber, outcome) => {
    const day = days[dayNumber - first] as DayAdherence;
    const week = weeks[Math.floor((dayNumber - first) / 7)] as WeekAdherence;
    week.fullWeekDue++;
    if (dayNumber <= lastCounted) {
      day.due++;
      week.due++;
      if (outcome === 'done') {
        day.done++;
        week.done++;
      } else if (outcome === 'skipped') {
        day.skipped++;
      }
    }
  });

  for (const tally of [...days, ...weeks]) {
    tally.percent = percentOf(tally.done, tally.due);
  }
  return { days: days.slice(toDayNumber(range.from) - first, toDayNumber(range.to) - first + 1), weeks };
};
