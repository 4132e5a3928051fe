import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { canLoadCode } from '../device/appUpdate';
import { useIsOffline } from '../hooks/useSyncStatus';
import CapsuleTabBar from './CapsuleTabBar';
import { forms, pages, tabs } from './routes';
import { guardedScreen, Stack, stackScreens, useStackOptions } from './stack';
import type { ScreenName, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const TabStack = ({ firstPage }: { firstPage: ScreenName }): ReactElement => (
  <Stack.Navigator initialRouteName={firstPage} screenOptions={useStackOptions()} screenLayout={guardedScreen}>
    {stackScreens(pages)}
  </Stack.Navigator>
);

const renderTabBar = (props: BottomTabBarProps): ReactElement => <CapsuleTabBar {...props} tabs={tabs} />;

/** Today is drawn first, and a tap can be answered between two screens. */
const PRELOAD_MS = { first: 1500, between: 20 };

/** Once loaded, a screen opens without a wait, and needs neither a connection nor files that a new release removes. */
const Preloading = (): null => {
  // Those that had to wait for a connection get another turn.
  const isOffline = useIsOffline();
  useEffect(() => {
    const timers = Object.values({ ...forms, ...pages }).map(({ preload }, index) =>
      setTimeout(() => canLoadCode() && preload(), PRELOAD_MS.first + index * PRELOAD_MS.between),
    );
    return (): void => timers.forEach(clearTimeout);
  }, [isOffline]);
  return null;
};

const Tabs = (): ReactElement => (
  <>
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      {tabs.map(({ firstPage }) => (
        <Tab.Screen key={firstPage} name={`${firstPage}Tab`}>
          {() => <TabStack firstPage={firstPage} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
    <Preloading />
  </>
);

export default Tabs;
