import { gradeOf, type Grade } from '@protocol/core/adherence';
import { yearOf, type DateRange } from '@protocol/core/calendar';
import type { Tally } from '@protocol/core/progress';
import type { TFunction } from 'i18next';
import { GRADES } from '../../../constants/grades';
import { formatMediumDate, formatPercent, formatShortDate } from '../../../locales/format';

export type Share = Omit<Tally, 'skipped'>;

export const gradeOfShare = ({ percent }: Share): Grade | undefined =>
  percent === null ? undefined : gradeOf(percent);

export const countsInWords = (t: TFunction, { done, due }: Share): string =>
  due > 0 ? t('progress.doneOfDue', { done, due }) : t('progress.nothingDue');

/** "75 %, 3 of 4 done, Fair" */
export const shareInWords = (t: TFunction, share: Share): string => {
  const grade = gradeOfShare(share);
  const counts = countsInWords(t, share);
  return grade ? `${formatPercent(share.percent)}, ${counts}, ${t(GRADES[grade].labelKey)}` : counts;
};

export const rangeInWords = (t: TFunction, { from, to }: DateRange): string =>
  t('progress.range', {
    from: (yearOf(from) === yearOf(to) ? formatShortDate : formatMediumDate)(from),
    to: formatMediumDate(to),
  });
