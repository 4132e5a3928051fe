// Loaded at start even with inline requires, so that sign-out also wipes copies shared in an earlier run.
import '../device/share';
import SignIn from '../screens/SignIn';
import { onDemand } from './onDemand';
import type { ScreenTable, TabDefinition } from './types';

export const tabs: TabDefinition[] = [
  { firstPage: 'Today', label: 'today.title', icon: 'calendar-check-outline' },
  { firstPage: 'Progress', label: 'progress.title', icon: 'chart-box-outline' },
  { firstPage: 'Journal', label: 'journal.title', icon: 'notebook-outline' },
  { firstPage: 'Learn', label: 'learn.title', icon: 'book-open-page-variant-outline' },
  { firstPage: 'More', label: 'more.title', icon: 'dots-horizontal-circle-outline' },
];

/** These open inside whichever tab is showing, under the tab bar. */
export const pages: ScreenTable = {
  Today: onDemand(() => import('../screens/Today')),
  TaskList: onDemand(() => import('../screens/TaskList')),
  DaysAway: onDemand(() => import('../screens/DaysAway')),
  Progress: onDemand(() => import('../screens/Progress')),
  Week: onDemand(() => import('../screens/Week')),
  WhatSlips: onDemand(() => import('../screens/WhatSlips')),
  TaskProgress: onDemand(() => import('../screens/TaskProgress')),
  Calendar: onDemand(() => import('../screens/Calendar')),
  History: onDemand(() => import('../screens/History')),
  Day: onDemand(() => import('../screens/Day')),
  Journal: onDemand(() => import('../screens/Journal')),
  Learn: onDemand(() => import('../screens/Learn')),
  Guide: onDemand(() => import('../screens/Guide')),
  Recipe: onDemand(() => import('../screens/Recipe')),
  Resource: onDemand(() => import('../screens/Resource')),
  TownHall: onDemand(() => import('../screens/TownHall')),
  More: onDemand(() => import('../screens/More')),
  Assessments: onDemand(() => import('../screens/Assessments')),
  AssessmentResults: onDemand(() => import('../screens/AssessmentResults')),
  CareTeam: onDemand(() => import('../screens/CareTeam')),
  Reports: onDemand(() => import('../screens/Reports')),
  Devices: onDemand(() => import('../screens/Devices')),
  Settings: onDemand(() => import('../screens/Settings')),
  Passkeys: onDemand(() => import('../screens/Passkeys')),
  RefusedChanges: onDemand(() => import('../screens/RefusedChanges')),
};

/** These open over the tab bar. The readings' history also opens from their form, so it must be able to lie above it. */
export const forms: ScreenTable = {
  TaskEditor: onDemand(() => import('../screens/TaskEditor')),
  DaysAwayEditor: onDemand(() => import('../screens/DaysAwayEditor')),
  ExportTasks: onDemand(() => import('../screens/ExportTasks')),
  ReadingEntry: onDemand(() => import('../screens/ReadingEntry')),
  ReadingEditor: onDemand(() => import('../screens/ReadingEditor')),
  ReadingHistory: onDemand(() => import('../screens/ReadingHistory')),
  ReadingHabits: onDemand(() => import('../screens/ReadingHabits')),
  Sensor: onDemand(() => import('../screens/Sensor')),
  ImportReadings: onDemand(() => import('../screens/ImportReadings')),
  ExportReadings: onDemand(() => import('../screens/ExportReadings')),
  VisitSummary: onDemand(() => import('../screens/VisitSummary')),
  CurrentPlan: onDemand(() => import('../screens/CurrentPlan')),
  MealLog: onDemand(() => import('../screens/MealLog')),
  JournalEditor: onDemand(() => import('../screens/JournalEditor')),
  NewVideoEntry: onDemand(async () => ({
    default: (await import('../screens/JournalEditor/VideoEntryForm')).NewVideoEntry,
  })),
  Forums: onDemand(() => import('../screens/Forums')),
  ReportViewer: onDemand(() => import('../screens/ReportViewer')),
  TimeZone: onDemand(() => import('../screens/Settings/TimeZone')),
  SignInAgain: onDemand(async () => ({ default: SignIn })),
};
