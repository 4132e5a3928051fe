import type { Absence, ContentItem, Meal, ReadingContext, ReadingType, Slot, Task } from '@protocol/core/records';
import type { IconName } from '../components';
import { colors } from './theme';

// Each thing keeps one icon and colour on every screen.

export const SLOT_ICONS: Record<Slot, IconName> = {
  morning: 'weather-sunset-up',
  midday: 'white-balance-sunny',
  evening: 'weather-night',
};

export const TASK_KIND_ICONS: Record<Task['kind'], IconName> = { routine: 'walk', supplement: 'pill' };

export const AWAY_ICONS: Record<Absence['reason'], IconName> = {
  unwell: 'thermometer',
  hospital: 'hospital-building',
  travel: 'airplane',
  other: 'calendar-remove-outline',
};

export const READING_SYMBOLS: Record<ReadingType, { icon: IconName; color: string }> = {
  ketone: { icon: 'fire', color: colors.magenta },
  glucose: { icon: 'water', color: colors.cyan },
};

export const MEAL_ICONS: Record<Meal['type'], IconName> = {
  breakfast: 'egg-fried',
  lunch: 'bowl-mix-outline',
  dinner: 'silverware-fork-knife',
  snack: 'peanut-outline',
};

export const MOODS = [1, 2, 3, 4, 5] as const;

export const MOOD_ICONS: Record<(typeof MOODS)[number], IconName> = {
  1: 'emoticon-cry-outline',
  2: 'emoticon-sad-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};

export const CONTENT_ICONS: Record<ContentItem['category'], IconName> = {
  guide: 'book-open-outline',
  recipe: 'silverware-fork-knife',
  resource: 'leaf',
  townhall: 'play-circle-outline',
};

export const CONTEXT_ICONS: Record<ReadingContext, IconName> = {
  fasting: 'timer-sand',
  'post-meal': 'silverware-fork-knife',
  random: 'clock-outline',
};
