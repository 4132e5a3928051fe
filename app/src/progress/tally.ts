import { verdictOf, type Share } from '@protocol/core/adherence';
import type { TFunction } from 'i18next';
import { GRADES, type Look } from '../constants/grades';
import { formatPercent } from '../locales/format';

export const lookOfShare = (share: Share): Look | undefined => {
  const verdict = verdictOf(share);
  return verdict && GRADES[verdict];
};

export const countsInWords = (t: TFunction, { done, due }: Share): string =>
  due > 0 ? t('today.summary', { done, due }) : t('progress.nothingDue');

/** "75 %, 3 of 4 done, Fair" */
export const shareInWords = (t: TFunction, share: Share): string => {
  const look = lookOfShare(share);
  const counts = countsInWords(t, share);
  return look ? `${formatPercent(share.percent)}, ${counts}, ${t(look.labelKey)}` : counts;
};
