import type { LocalDate } from '@protocol/core/calendar';
import type { AssessmentTest, ReadingType } from '@protocol/core/records';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { IconName } from '../components';
import type { OnDemand } from './onDemand';

/** Every screen's name and route parameters. Routes carry ids and dates, never records. */
export type ScreenParams = {
  /** Without a date it shows today, and moves on at midnight. */
  Today: { date?: LocalDate } | undefined;
  TaskList: undefined;
  /** Without an id it adds a task. `date` is the day in view, and `split` makes a dose of each reminder. */
  TaskEditor: { taskId?: string; date?: LocalDate; split?: boolean } | undefined;
  DaysAway: undefined;
  /** Without an id it adds days away, from `date` or else today. */
  DaysAwayEditor: { id?: string; date?: LocalDate } | undefined;

  Progress: undefined;
  Week: { monday: LocalDate };
  WhatSlips: undefined;
  /** It opens on the month of `date`, or else on the task's last month with data. */
  TaskProgress: { taskId: string; date?: LocalDate };
  Calendar: undefined;
  CurrentPlan: undefined;
  History: undefined;
  Day: { date: LocalDate };
  ExportTasks: undefined;

  /** Without a date, the reading is measured now. */
  ReadingEntry: { type: ReadingType; date?: LocalDate };
  ReadingEditor: { id: string };
  ReadingHistory: { type?: ReadingType } | undefined;
  ReadingHabits: undefined;
  /** With a date it opens on that day's curve. */
  Sensor: { date?: LocalDate } | undefined;
  ImportReadings: undefined;
  ExportReadings: undefined;
  VisitSummary: undefined;

  /** Without an id it logs a new meal, on `date` or else today. */
  MealLog: { id?: string; date?: LocalDate } | undefined;
  Journal: undefined;
  /** Without an id it starts a text entry, on `date` or else today. With one it opens that entry, of either kind. */
  JournalEditor: { id?: string; date?: LocalDate } | undefined;
  NewVideoEntry: undefined;

  Learn: undefined;
  Guide: { id: string };
  Recipe: { id: string };
  Resource: { id: string };
  TownHall: { id: string };

  More: undefined;
  Assessments: undefined;
  AssessmentResults: { test: AssessmentTest };
  Reports: undefined;
  ReportViewer: { id: string };
  Forums: undefined;
  CareTeam: undefined;
  Devices: undefined;

  Settings: undefined;
  Passkeys: undefined;
  TimeZone: undefined;
  SignIn: undefined;
  SignInAgain: undefined;
  RefusedChanges: undefined;
};

export type ScreenName = keyof ScreenParams;

/** A tab is named after its first page: `TodayTab` starts at `Today`. */
export type TabParams = { [Name in ScreenName as `${Name}Tab`]: NavigatorScreenParams<ScreenParams> | undefined };

export type RootParams = ScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

/** The props of a screen that reads its route's parameters. */
export interface RouteProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

export type ScreenTable = { [Name in ScreenName]?: OnDemand<RouteProps<Name>> };

export interface TabDefinition {
  firstPage: ScreenName;
  label: ParseKeys;
  icon: IconName;
}
