import type { FeatureRoutes, ScreenTable, TabDefinition } from '../types';
import { account } from './account';
import { clinic } from './clinic';
import { devices } from './devices';
import { history } from './history';
import { journal } from './journal';
import { learn } from './learn';
import { meals } from './meals';
import { more } from './more';
import { progress } from './progress';
import { readingFiles } from './readingFiles';
import { readings } from './readings';
import { settings } from './settings';
import { tasks } from './tasks';
import { today } from './today';

const features: FeatureRoutes[] = [
  // Tabs appear in this order.
  today,
  progress,
  journal,
  learn,
  more,
  // Features without a tab.
  account,
  clinic,
  devices,
  history,
  meals,
  readingFiles,
  readings,
  settings,
  tasks,
];

export const tabs: TabDefinition[] = features.flatMap((feature) => feature.tab ?? []);
export const pages: ScreenTable = Object.assign({}, ...features.map((feature) => feature.pages));
export const forms: ScreenTable = Object.assign({}, ...features.map((feature) => feature.forms));
