import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LoadFailure, Screen } from '../components';
import { space } from '../constants/theme';
import { reportCrash } from '../device/crashReports';
import { i18n } from '../locales';
import { navigationRef } from './navigationRef';

interface ScreenBoundaryProps {
  /** Around the navigator itself, where there is no header. A retry then starts from Today. */
  isOutermost?: boolean;
  children: ReactNode;
}

/**
 * Catches a failed read, or a fault, in one screen. Back and the tab bar keep working, and a retry reads again.
 * The store and its queue live outside React, so they go on.
 */
class ScreenBoundary extends Component<ScreenBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error, navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const failure = <LoadFailure onRetry={() => this.setState({ hasFailed: false })} />;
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
