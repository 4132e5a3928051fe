// Loaded at start even with inline requires, so that sign-out also wipes copies shared in an earlier run.
import '../device/share';
import AssessmentResults from '../screens/AssessmentResults';
import Assessments from '../screens/Assessments';
import Calendar from '../screens/Calendar';
import CareTeam from '../screens/CareTeam';
import CurrentPlan from '../screens/CurrentPlan';
import Day from '../screens/Day';
import DaysAway from '../screens/DaysAway';
import DaysAwayEditor from '../screens/DaysAwayEditor';
import Devices from '../screens/Devices';
import ExportReadings from '../screens/ExportReadings';
import ExportTasks from '../screens/ExportTasks';
import Forums from '../screens/Forums';
import Guide from '../screens/Guide';
import History from '../screens/History';
import ImportReadings from '../screens/ImportReadings';
import Journal from '../screens/Journal';
import JournalEditor from '../screens/JournalEditor';
import { NewVideoEntry } from '../screens/JournalEditor/VideoEntryForm';
import Learn from '../screens/Learn';
import MealLog from '../screens/MealLog';
import More from '../screens/More';
import Passkeys from '../screens/Passkeys';
import Progress from '../screens/Progress';
import ReadingEditor from '../screens/ReadingEditor';
import ReadingEntry from '../screens/ReadingEntry';
import ReadingHabits from '../screens/ReadingHabits';
import ReadingHistory from '../screens/ReadingHistory';
import Recipe from '../screens/Recipe';
import RefusedChanges from '../screens/RefusedChanges';
import Reports from '../screens/Reports';
import ReportViewer from '../screens/ReportViewer';
import Resource from '../screens/Resource';
import Sensor from '../screens/Sensor';
import Settings from '../screens/Settings';
import TimeZone from '../screens/Settings/TimeZone';
import SignIn from '../screens/SignIn';
import TaskEditor from '../screens/TaskEditor';
import TaskList from '../screens/TaskList';
import TaskProgress from '../screens/TaskProgress';
import Today from '../screens/Today';
import TownHall from '../screens/TownHall';
import VisitSummary from '../screens/VisitSummary';
import Week from '../screens/Week';
import WhatSlips from '../screens/WhatSlips';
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
  Today,
  TaskList,
  DaysAway,
  Progress,
  Week,
  WhatSlips,
  TaskProgress,
  Calendar,
  History,
  Day,
  Journal,
  Learn,
  Guide,
  Recipe,
  Resource,
  TownHall,
  More,
  Assessments,
  AssessmentResults,
  CareTeam,
  Reports,
  Devices,
  Settings,
  Passkeys,
  RefusedChanges,
};

/** These open over the tab bar. The readings' history also opens from their form, so it must be able to lie above it. */
export const forms: ScreenTable = {
  TaskEditor,
  DaysAwayEditor,
  ExportTasks,
  ReadingEntry,
  ReadingEditor,
  ReadingHistory,
  ReadingHabits,
  Sensor,
  ImportReadings,
  ExportReadings,
  VisitSummary,
  CurrentPlan,
  MealLog,
  JournalEditor,
  NewVideoEntry,
  Forums,
  ReportViewer,
  TimeZone,
  SignInAgain: SignIn,
};
