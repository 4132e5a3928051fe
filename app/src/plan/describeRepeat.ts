import { MONDAY_FIRST } from '@protocol/core/adherence';
import { EVERY_DAY } from '@protocol/core/records';
import { i18n } from '../locales';
import { formatWeekdayNumber } from '../locales/format';

/** "Daily", or the chosen weekdays in the order of the week row. */
export const describeRepeat = (repeatDays: readonly number[]): string => {
  const days = MONDAY_FIRST.filter((day) => repeatDays.includes(day));
  return days.length === EVERY_DAY.length
    ? i18n.t('tasks.repeats.daily')
    : days.map((day) => formatWeekdayNumber(day)).join(', ');
};
