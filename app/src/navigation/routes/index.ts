import type { FeatureRoutes, ScreenTable, TabDefinition } from '../types';
import { account } from './account';
import { more } from './more';
import { progress } from './progress';
import { readings } from './readings';
import { settings } from './settings';
import { tasks } from './tasks';
import { today } from './today';

const features: FeatureRoutes[] = [
  // Tabs appear in this order.
  today,
  progress,
  more,
  // Features without a tab.
  account,
  readings,
  settings,
  tasks,
];

export const tabs: TabDefinition[] = features.flatMap((feature) => feature.tab ?? []);
export const pages: ScreenTable = Object.assign({}, ...features.map((feature) => feature.pages));
export const forms: ScreenTable = Object.assign({}, ...features.map((feature) => feature.forms));
