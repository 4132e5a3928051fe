import type { DayTaskStatus, Verdict } from '@protocol/core/adherence';
import type { Absence } from '@protocol/core/records';
import type { ParseKeys } from 'i18next';
import type { IconName } from '../components';
import type { ColorName, Tone } from './theme';

/** A state is always shown by its icon or its word as well as its colour. */
export interface Look {
  tone: Tone;
  color: ColorName;
  icon: IconName;
  labelKey: ParseKeys;
}

/** The one scale of every screen. Index it with `verdictOf(share)`. */
export const GRADES: Record<Verdict, Look> = {
  good: { tone: 'good', color: 'good', icon: 'check-circle', labelKey: 'today.grades.good' },
  fair: { tone: 'fair', color: 'fair', icon: 'circle-half-full', labelKey: 'today.grades.fair' },
  low: { tone: 'low', color: 'low', icon: 'circle-outline', labelKey: 'today.grades.low' },
  underWay: { tone: 'neutral', color: 'cyan', icon: 'progress-clock', labelKey: 'today.grades.underWay' },
};

/** What became of one task on one day. */
export const OUTCOMES: Record<DayTaskStatus, Look> = {
  done: { tone: 'good', color: 'good', icon: 'check-circle', labelKey: 'today.status.done' },
  notScheduled: {
    tone: 'neutral',
    color: 'secondary',
    icon: 'check-circle-outline',
    labelKey: 'today.status.notScheduled',
  },
  skipped: { tone: 'fair', color: 'fair', icon: 'minus-circle-outline', labelKey: 'today.status.skipped' },
  open: { tone: 'neutral', color: 'muted', icon: 'circle-outline', labelKey: 'today.status.notRecorded' },
};

export const TAKEN: Look = { tone: 'neutral', color: 'magenta', icon: 'pill', labelKey: 'progress.takenAsNeeded' };

const away = (reason: Absence['reason'], icon: IconName): Look => ({
  tone: 'info',
  color: 'action',
  icon,
  labelKey: `tasks.awayReasons.${reason}`,
});

/** A day away has its reason in place of a grade. */
export const AWAY: Record<Absence['reason'], Look> = {
  unwell: away('unwell', 'thermometer'),
  hospital: away('hospital', 'hospital-building'),
  travel: away('travel', 'bag-suitcase'),
  other: away('other', 'calendar-remove'),
};

export const TO_DO: Look = { ...GRADES.underWay, labelKey: 'today.status.toDo' };
