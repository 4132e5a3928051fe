import type { ClinicConfig } from '@protocol/core/records';
import type { Scope } from '@sentry/browser';
import type { RootOptions } from 'react-dom/client';
import { serverUrl } from './buildSettings';

let opening: Promise<Scope | undefined> | undefined;

/** The DSN is the server's setting. Neither it nor the SDK is fetched before the first crash. */
const openIfWanted = async (): Promise<Scope | undefined> => {
  const { sentryDsn } = (await (await fetch(`${serverUrl}/config`)).json()) as ClinicConfig;
  return sentryDsn ? (await import('./crashSender.web')).openSentry(sentryDsn) : undefined;
};

/** Where it happened, without the message, which can quote a record. */
const placeOf = (error: unknown): string => {
  const lines = error instanceof Error ? (error.stack ?? '').split('\n') : [];
  const frames = lines.filter((line) => line.includes(`${serverUrl}/assets/`));
  return [error instanceof Error ? error.name : 'Error', ...frames].join('\n');
};

const report = (error: unknown, handled: boolean, screen?: string): void => {
  // eslint-disable-next-line no-console -- it holds no message
  console.error(placeOf(error));
  opening ??= openIfWanted();
  opening
    .then((scope) => scope?.captureException(error, { mechanism: { handled }, captureContext: { tags: { screen } } }))
    .catch(() => (opening = undefined));
};

export const reportCrash = (error: unknown, screen?: string): void => report(error, true, screen);

/** React would print the message of an error that a boundary has caught and reported. */
export const rootOptions: RootOptions = { onCaughtError: () => undefined };

export const startCrashReports = (): void => {
  // Preventing the default keeps the browser from printing the message.
  window.addEventListener('error', (event) => {
    // A notice with no error, such as ResizeObserver's, is no crash.
    if (event.error) {
      event.preventDefault();
      report(event.error, false);
    }
  });
  window.addEventListener('unhandledrejection', (event) => {
    event.preventDefault();
    report(event.reason, false);
  });
};
