import { nextDueDates, type ItemChoices } from '@protocol/core/adherence';
import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { i18n } from '../../locales';
import { formatLongDate } from '../../locales/format';

export const describeStart = (date: LocalDate, today: LocalDate): string =>
  date === shiftDate(today, 1) ? i18n.t('tasks.tomorrow') : i18n.t('tasks.onDay', { date: formatLongDate(date) });

interface Save {
  /** Undefined for a new task. */
  before?: ItemChoices;
  after: ItemChoices;
  today: LocalDate;
  /** The day that the patient goes back to. */
  shownDate: LocalDate;
  isPaused: boolean;
  /** The first day of a new dose that does not start today. */
  laterDoseFrom?: LocalDate;
}

const routinesOf = ({ doses }: ItemChoices): string =>
  [...new Set(doses.map(({ slot }) => i18n.t(`tasks.slots.${slot}`)))].join(', ');

/** A save that is not in view would look lost, so this says where the change went. */
export const explainSave = ({ before, after, today, shownDate, isPaused, laterDoseFrom }: Save): string | undefined => {
  const { title, firstDay = today, schedule, until } = after;
  if (isPaused) return i18n.t('tasks.savedPaused', { title });
  if (firstDay > today && firstDay > shownDate)
    return i18n.t('tasks.savedForLater', { title, date: formatLongDate(firstDay) });
  if (laterDoseFrom) return i18n.t('tasks.savedDose', { when: describeStart(laterDoseFrom, today) });
  if (shownDate < today) return before ? i18n.t('tasks.savedChange') : i18n.t('tasks.savedFromToday', { title });
  const isListed =
    !schedule || schedule.type === 'cycle'
      ? nextDueDates(after, shownDate, 1)[0] === shownDate
      : !until || until >= shownDate;
  if (!isListed) return i18n.t('tasks.savedNotToday', { title, date: formatLongDate(shownDate) });
  if (before && shownDate > today && firstDay <= today) return i18n.t('tasks.savedChange');
  if (schedule?.type === 'as-needed') return i18n.t('tasks.savedAsNeeded');
  return before && routinesOf(before) === routinesOf(after)
    ? undefined
    : i18n.t('tasks.savedUnder', { routine: routinesOf(after) });
};
