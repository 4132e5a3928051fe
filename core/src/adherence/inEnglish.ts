import { EVERY_DAY, type Absence } from '../records';
import type { Timing } from './dueDays';

// For the files and the clinic's tools. The app has its own strings.

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const ABSENCE_WORDS: Record<Absence['reason'], string> = {
  unwell: 'unwell',
  hospital: 'in hospital',
  travel: 'travelling',
  other: 'away',
};

/** "daily", "Mon, Wed", "every other day", "every 3 days", "5 days on, 2 off", "3 times a week" or "as needed". */
export const scheduleInEnglish = ({ repeatDays, schedule }: Timing): string => {
  if (!schedule) {
    const days = MONDAY_FIRST.filter((day) => repeatDays.includes(day));
    return days.length === EVERY_DAY.length ? 'daily' : days.map((day) => WEEKDAYS[day]).join(', ');
  }
  if (schedule.type === 'as-needed') {
    return 'as needed';
  }
  if (schedule.type === 'weekly') {
    return schedule.times === 1 ? 'once a week' : `${schedule.times} times a week`;
  }
  const { onDays, offDays } = schedule;
  if (onDays > 1) {
    return `${onDays} days on, ${offDays} off`;
  }
  return offDays === 1 ? 'every other day' : `every ${offDays + 1} days`;
};
