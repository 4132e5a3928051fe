import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OnceDownloaded } from '../account/Download';
import { HISTORY_SCREENS } from './historyScreens';
import ScreenBoundary from './ScreenBoundary';
import type { RootParams, ScreenName, ScreenTable } from './types';

export const Stack = createStackNavigator<RootParams>();

export const stackScreens = (table: ScreenTable): ReactElement[] =>
  Object.entries(table).map(([name, component]) => (
    <Stack.Screen key={name} name={name as ScreenName} component={component as ComponentType} />
  ));

export const guardedScreen = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement => {
  const title = HISTORY_SCREENS[route.name as ScreenName];
  return (
    <ScreenBoundary>{title ? <OnceDownloaded title={title}>{children}</OnceDownloaded> : children}</ScreenBoundary>
  );
};

export const useStackOptions = (): StackNavigationOptions => ({
  headerShown: false,
  freezeOnBlur: true,
  // In a browser a card would otherwise grow with its content and scroll the header away.
  cardStyle: { flex: 1 },
  ...(useReducedMotion() && { animation: 'none' }),
});
