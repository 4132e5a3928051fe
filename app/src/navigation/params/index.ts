import type { AccountParams } from './account';
import type { ClinicParams } from './clinic';
import type { DevicesParams } from './devices';
import type { HistoryParams } from './history';
import type { JournalParams } from './journal';
import type { LearnParams } from './learn';
import type { MealsParams } from './meals';
import type { MoreParams } from './more';
import type { ProgressParams } from './progress';
import type { ReadingFilesParams } from './readingFiles';
import type { ReadingsParams } from './readings';
import type { SettingsParams } from './settings';
import type { TasksParams } from './tasks';
import type { TodayParams } from './today';

/** Every screen's name and route parameters. Routes carry ids and dates, never records. */
export type ScreenParams = AccountParams &
  ClinicParams &
  DevicesParams &
  HistoryParams &
  JournalParams &
  LearnParams &
  MealsParams &
  MoreParams &
  ProgressParams &
  ReadingFilesParams &
  ReadingsParams &
  SettingsParams &
  TasksParams &
  TodayParams;
