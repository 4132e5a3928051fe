import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import CapsuleTabBar from './CapsuleTabBar';
import { pages, tabs } from './routes';
import { guardedScreen, Stack, stackScreens, useStackOptions } from './stack';
import type { ScreenName, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const TabStack = ({ firstPage }: { firstPage: ScreenName }): ReactElement => (
  <Stack.Navigator initialRouteName={firstPage} screenOptions={useStackOptions()} screenLayout={guardedScreen}>
    {stackScreens(pages)}
  </Stack.Navigator>
);

const renderTabBar = (props: BottomTabBarProps): ReactElement => <CapsuleTabBar {...props} tabs={tabs} />;

const Tabs = (): ReactElement => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
    {tabs.map(({ firstPage }) => (
      <Tab.Screen key={firstPage} name={`${firstPage}Tab`}>
        {() => <TabStack firstPage={firstPage} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);

export default Tabs;
