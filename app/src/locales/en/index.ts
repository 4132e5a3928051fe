import { clinic } from './clinic';
import { common } from './common';
import { currentPlan } from './currentPlan';
import { devices } from './devices';
import { history } from './history';
import { importing } from './importing';
import { journal } from './journal';
import { learn } from './learn';
import { meals } from './meals';
import { media } from './media';
import { more } from './more';
import { passkeys } from './passkeys';
import { progress } from './progress';
import { readingFiles } from './readingFiles';
import { readings } from './readings';
import { reminders } from './reminders';
import { sensor } from './sensor';
import { settings } from './settings';
import { signIn } from './signIn';
import { startUp } from './startUp';
import { sync } from './sync';
import { tasks } from './tasks';
import { today } from './today';

// One file per feature. A key is its path here, such as 'common.save'.
export const en = {
  clinic,
  common,
  currentPlan,
  devices,
  history,
  importing,
  journal,
  learn,
  meals,
  media,
  more,
  passkeys,
  progress,
  readingFiles,
  readings,
  reminders,
  sensor,
  settings,
  signIn,
  startUp,
  sync,
  tasks,
  today,
} as const;
