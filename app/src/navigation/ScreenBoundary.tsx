import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LoadFailure, Screen, showBanner } from '../components';
import { space } from '../constants/theme';
import { reloadIfReachable } from '../device/appUpdate';
import { reportCrash } from '../device/crashReports';
import { i18n } from '../locales';
import { navigationRef } from './navigationRef';
import { ScreenLoadError } from './onDemand';

interface ScreenBoundaryProps {
  /** Around the navigator itself, where there is no header. A retry then starts from Today. */
  isOutermost?: boolean;
  children: ReactNode;
}

/** A browser asks only once a page for a file of code, and a new release has other files. So a retry reloads. */
const NotLoaded = (): ReactElement => (
  <LoadFailure
    message={i18n.t('common.notLoaded')}
    hint={i18n.t('common.notLoadedHint')}
    onRetry={() => reloadIfReachable?.().catch(() => showBanner({ message: i18n.t('common.stillNotLoaded') }))}
  />
);

interface Failure {
  cause?: 'fault' | 'not-loaded';
}

/**
 * Catches a failed read, or a fault, in one screen. Back and the tab bar keep working, and a retry reads again.
 * The store and its queue live outside React, so they go on.
 */
class ScreenBoundary extends Component<ScreenBoundaryProps, Failure> {
  override state: Failure = {};

  static getDerivedStateFromError(error: unknown): Failure {
    return { cause: error instanceof ScreenLoadError && reloadIfReachable ? 'not-loaded' : 'fault' };
  }

  override componentDidCatch(error: unknown): void {
    if (this.state.cause === 'not-loaded') return;
    reportCrash(error, navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined);
  }

  override render(): ReactNode {
    const { cause } = this.state;
    if (!cause) return this.props.children;
    const failure =
      cause === 'not-loaded' ? <NotLoaded /> : <LoadFailure onRetry={() => this.setState({ cause: undefined })} />;
    return this.props.isOutermost ? (
      <SafeAreaView role="main" style={styles.page}>
        {failure}
      </SafeAreaView>
    ) : (
      <Screen title={i18n.t('common.appName')}>{failure}</Screen>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', padding: space.gutter } });

export default ScreenBoundary;
