import type { DayTask } from '@protocol/core/adherence';
import { i18n } from '../../locales';
import { formatLivedTime, formatShortDate } from '../../locales/format';
import type { ShownDay } from './shownDay';

type Row = DayTask & ShownDay & { isLate?: boolean };

const describeOpen = ({ status, date, today, isLate }: Row): string => {
  if (status === 'notScheduled') return i18n.t('today.status.optional');
  if (date === today) return i18n.t(isLate ? 'today.status.late' : 'today.status.toDo');
  return i18n.t(date > today ? 'today.status.planned' : 'today.status.notRecorded');
};

/** Every row has this line, whatever its state, so a tick does not change the row's height. */
export const describeStatus = (row: Row): string => {
  const { status, outcome, completion, isEnteredLater, week } = row;
  if (!completion) return describeOpen(row);
  const { completedAt, reason } = completion;
  if (outcome === 'skipped')
    return reason ? i18n.t('today.status.skippedFor', { reason }) : i18n.t('today.status.skipped');
  if (status === 'notScheduled' && !week) return i18n.t('today.status.notScheduled');
  return isEnteredLater
    ? i18n.t('today.status.doneLater', { date: formatShortDate(completedAt) })
    : i18n.t('today.status.doneAt', { time: formatLivedTime(completedAt) });
};
