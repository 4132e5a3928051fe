import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnceDownloaded } from '../account/Download';
import { Loading, Screen } from '../components';
import { useReducedMotion } from '../device/reducedMotion';
import { HISTORY_SCREENS } from './historyScreens';
import type { OnDemand } from './onDemand';
import ScreenBoundary from './ScreenBoundary';
import type { RootParams, ScreenName, ScreenTable } from './types';

export const Stack = createStackNavigator<RootParams>();

export const stackScreens = (table: ScreenTable): ReactElement[] =>
  Object.entries(table).map(([name, component]) => (
    <Stack.Screen key={name} name={name as ScreenName} component={component as OnDemand<object>} />
  ));

const LoadingScreen = (): ReactElement => (
  <Screen title={useTranslation().t('common.appName')}>
    <Loading />
  </Screen>
);

export const guardedScreen = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement => {
  const title = HISTORY_SCREENS[route.name as ScreenName];
  return (
    <ScreenBoundary>
      <Suspense fallback={<LoadingScreen />}>
        {title ? <OnceDownloaded title={title}>{children}</OnceDownloaded> : children}
      </Suspense>
    </ScreenBoundary>
  );
};

export const useStackOptions = (): StackNavigationOptions => ({
  headerShown: false,
  freezeOnBlur: true,
  // In a browser a card would otherwise grow with its content and scroll the header away.
  cardStyle: { flex: 1 },
  ...(useReducedMotion() && { animation: 'none' }),
});
