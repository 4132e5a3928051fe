import { common } from './common';
import { more } from './more';
import { progress } from './progress';
import { readings } from './readings';
import { settings } from './settings';
import { signIn } from './signIn';
import { startUp } from './startUp';
import { sync } from './sync';
import { tasks } from './tasks';
import { today } from './today';

// One file per feature. A key is its path here, such as 'common.save'.
export const en = {
  common,
  more,
  progress,
  readings,
  settings,
  signIn,
  startUp,
  sync,
  tasks,
  today,
} as const;
