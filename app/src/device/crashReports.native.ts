import type * as SentrySdk from '@sentry/react-native';
import { sentryDsn } from './buildSettings';
import { PRIVATE_OPTIONS } from './crashEvent';

let sentry: typeof SentrySdk | undefined;

/** Without a DSN the SDK is not even loaded. */
export const startCrashReports = (): void => {
  if (!sentryDsn) {
    return;
  }
  sentry = require('@sentry/react-native') as typeof SentrySdk;
  sentry.init({
    ...PRIVATE_OPTIONS,
    dsn: sentryDsn,
    // The native SDKs send crashes, with their messages and breadcrumbs, without passing `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    defaultIntegrations: false,
    integrations: [
      // Hermes tracks rejections itself, so Promise is left alone.
      sentry.reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
      sentry.createReactNativeRewriteFrames(),
      sentry.dedupeIntegration(),
    ],
  });
};

export const reportCrash = (error: unknown, screen?: string): void => {
  sentry?.captureException(error, { tags: { screen } });
};
