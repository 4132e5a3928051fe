import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { colors } from '../constants/theme';
import { useQuery } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import SignIn from '../screens/SignIn';
import { liveCodeOf } from '../screens/SignIn/codeRequests';
import StartUp from '../screens/StartUp';
import { queries } from '../store';
import BackgroundWork from './BackgroundWork';
import { navigationRef } from './navigationRef';
import { Home } from './Home';
import { forms, pages } from './routes';
import { guardedScreen, Stack, stackScreens, useStackOptions } from './stack';
import SyncBadge from './SyncBadge';

const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, primary: colors.action } };

/** Today loads while the sign-in code is in the mail. */
const FirstSignIn = (): ReactElement => {
  const isCodeSent = !!liveCodeOf(useQuery(queries.codesSent));
  useEffect(() => void (isCodeSent && Home.preload()), [isCodeSent]);
  return <SignIn />;
};

const RootNavigator = (): ReactElement => {
  const { status, account } = useSession();
  const options = useStackOptions();
  if (status !== 'signed-in' && status !== 'expired' && status !== 'signed-out') return <StartUp status={status} />;

  // An expired session keeps its screens, since everything but sync still works.
  return (
    <NavigationContainer key={account?.id} ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={options} screenLayout={guardedScreen}>
        {account ? (
          <>
            <Stack.Screen name="Tabs" component={Home} />
            {/* Pages are here too, so that a form can open one and come back. */}
            {stackScreens({ ...forms, ...pages })}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={FirstSignIn} />
        )}
      </Stack.Navigator>
      {account && <SyncBadge />}
      {account && <BackgroundWork />}
    </NavigationContainer>
  );
};

export default RootNavigator;
