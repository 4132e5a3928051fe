import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BannerHost, ConfirmHost, dropQuestion, hideBanner } from './components';
import { colors } from './constants/theme';
import { GestureRoot } from './device/gestureRoot';
import { useOpenStore } from './hooks/useSession';
import './locales';
import RootNavigator from './navigation/RootNavigator';
import ScreenBoundary from './navigation/ScreenBoundary';
import { session } from './store';

const App = (): ReactElement => {
  useOpenStore();
  // A banner or a question can name a task or a reading, and its button belongs to the account that is leaving.
  useEffect(() => session.onWipe(async () => [hideBanner, dropQuestion].forEach((close) => close())), []);
  return (
    <GestureRoot style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ScreenBoundary isOutermost>
          <RootNavigator />
        </ScreenBoundary>
        <BannerHost />
        <ConfirmHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
};

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });

export default App;
