import type { LocalDate } from '@protocol/core/calendar';

export type ProgressParams = {
  Progress: undefined;
  Week: { monday: LocalDate };
  WhatSlips: undefined;
  TaskProgress: { taskId: string };
};
