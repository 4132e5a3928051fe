import { verdictOf } from '@protocol/core/adherence';
import type { RatedShare } from '@protocol/core/progress';
import type { TFunction } from 'i18next';
import { AWAY, GRADES, type Look } from '../constants/grades';
import { formatPercent } from '../locales/format';

export const lookOfShare = (share: RatedShare): Look | undefined => {
  if (share.away) return AWAY[share.away];
  const verdict = verdictOf(share);
  return verdict && GRADES[verdict];
};

export const countsInWords = (t: TFunction, { done, due }: RatedShare): string =>
  due > 0 ? t('today.summary', { done, due }) : t('progress.nothingDue');

const figuresInWords = (t: TFunction, share: RatedShare): string =>
  [share.percent !== null && formatPercent(share.percent), countsInWords(t, share)].filter(Boolean).join(', ');

/** "75 %, 3 of 4 done, Fair" */
export const shareInWords = (t: TFunction, share: RatedShare): string => {
  const look = lookOfShare(share);
  return [figuresInWords(t, share), look && t(look.labelKey)].filter(Boolean).join(', ');
};

/** For a week or a month. Empty if it has none. */
export const daysAwayInWords = (t: TFunction, { daysAway }: Pick<RatedShare, 'daysAway'>): string =>
  daysAway ? t('progress.daysAway', { count: daysAway }) : '';

/** A reason stands with its days, so that it does not read as the whole month's. */
export const monthInWords = (t: TFunction, share: RatedShare): string => {
  if (!share.away) return [shareInWords(t, share), daysAwayInWords(t, share)].filter(Boolean).join('\n');
  return `${figuresInWords(t, share)}\n${t(AWAY[share.away].labelKey)}: ${t('progress.days', { count: share.daysAway })}`;
};
