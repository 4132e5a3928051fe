import type { Grade } from '@protocol/core/adherence';
import type { IconName } from '../components';
import { GRADE_ICONS } from './symbols';
import type { Tone } from './theme';

interface GradeLook {
  tone: Tone;
  icon: IconName;
  labelKey: `today.grades.${Grade}`;
}

/** The one scale of every screen. Index it with `gradeOf(percent)`. */
export const GRADES: Record<Grade, GradeLook> = {
  good: { tone: 'good', icon: GRADE_ICONS.good, labelKey: 'today.grades.good' },
  fair: { tone: 'fair', icon: GRADE_ICONS.fair, labelKey: 'today.grades.fair' },
  low: { tone: 'low', icon: GRADE_ICONS.low, labelKey: 'today.grades.low' },
};
