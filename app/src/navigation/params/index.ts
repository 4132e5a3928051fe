import type { AccountParams } from './account';
import type { MoreParams } from './more';
import type { ProgressParams } from './progress';
import type { ReadingsParams } from './readings';
import type { SettingsParams } from './settings';
import type { TasksParams } from './tasks';
import type { TodayParams } from './today';

/** Every screen's name and route parameters. Routes carry ids and dates, never records. */
export type ScreenParams = AccountParams &
  MoreParams &
  ProgressParams &
  ReadingsParams &
  SettingsParams &
  TasksParams &
  TodayParams;
