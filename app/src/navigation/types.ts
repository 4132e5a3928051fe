import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '../components';
import type { ScreenParams } from './params';

export type ScreenName = keyof ScreenParams;

/** A tab is named after its first page: `TodayTab` starts at `Today`. */
export type TabParams = { [Name in ScreenName as `${Name}Tab`]: NavigatorScreenParams<ScreenParams> | undefined };

export type RootParams = ScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

/** The props of a screen that reads its route's parameters. */
export interface RouteProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

export type ScreenTable = { [Name in ScreenName]?: ComponentType<RouteProps<Name>> };

export interface TabDefinition {
  firstPage: ScreenName;
  label: ParseKeys;
  icon: IconName;
}

export interface FeatureRoutes {
  tab?: TabDefinition;
  /** Open inside whichever tab is showing, under the tab bar. */
  pages?: ScreenTable;
  /** Open over the tab bar. */
  forms?: ScreenTable;
}
