import type { DayTask } from '@protocol/core/adherence';
import { i18n } from '../../locales';
import { formatLivedTime, formatShortDate } from '../../locales/format';
import type { ShownDay } from './shownDay';

/** Every row has this line, whatever its state, so a tick does not change the row's height. */
export const describeStatus = ({ status, completion, isEnteredLater, date, today }: DayTask & ShownDay): string => {
  if (!completion) {
    if (date === today) return i18n.t('today.status.toDo');
    return i18n.t(date > today ? 'today.status.planned' : 'today.status.notRecorded');
  }
  const { completedAt, reason } = completion;
  if (status === 'notScheduled') return i18n.t('today.status.notScheduled');
  if (status === 'skipped')
    return reason ? i18n.t('today.status.skippedFor', { reason }) : i18n.t('today.status.skipped');
  return isEnteredLater
    ? i18n.t('today.status.doneLater', { date: formatShortDate(completedAt) })
    : i18n.t('today.status.doneAt', { time: formatLivedTime(completedAt) });
};
