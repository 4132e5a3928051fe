import type { ParseKeys } from 'i18next';
import type { ScreenName } from './types';

/** The screens, with their titles, that count or compare records, and so wait until the device has them all. */
export const HISTORY_SCREENS: Partial<Record<ScreenName, ParseKeys>> = {
  Progress: 'progress.title',
  Week: 'progress.title',
  WhatSlips: 'progress.title',
  TaskProgress: 'progress.title',
  Calendar: 'progress.calendar',
  CurrentPlan: 'currentPlan.title',
  History: 'history.title',
  Day: 'history.title',
  ExportTasks: 'readingFiles.tasks.title',
  ReadingHistory: 'readings.history.title',
  ReadingHabits: 'readings.habits.title',
  Sensor: 'sensor.title',
  ImportReadings: 'importing.title',
  ExportReadings: 'readingFiles.export.title',
};
