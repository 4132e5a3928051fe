import { Component, type ReactNode } from 'react';
import { LoadFailure, Screen } from '../components';
import { i18n } from '../locales';

/** Catches a failed read, or a fault, in one screen. Back and the tab bar keep working, and a retry reads again. */
class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title={i18n.t('common.appName')}>
        <LoadFailure onRetry={() => this.setState({ hasFailed: false })} />
      </Screen>
    );
  }
}

export default ScreenBoundary;
