import type { Grade } from '@protocol/core/adherence';
import type { ReadingType, Slot, Task } from '@protocol/core/records';
import type { IconName } from '../components';
import { colors } from './theme';

// Each thing keeps one icon and colour on every screen.

export const SLOT_ICONS: Record<Slot, IconName> = {
  morning: 'weather-sunset-up',
  midday: 'white-balance-sunny',
  evening: 'weather-night',
};

export const TASK_KIND_ICONS: Record<Task['kind'], IconName> = { routine: 'walk', supplement: 'pill' };

export const GRADE_ICONS: Record<Grade, IconName> = {
  good: 'check-circle',
  fair: 'circle-half-full',
  low: 'circle-outline',
};

export const READING_SYMBOLS: Record<ReadingType, { icon: IconName; color: string }> = {
  ketone: { icon: 'fire', color: colors.magenta },
  glucose: { icon: 'water', color: colors.cyan },
};
