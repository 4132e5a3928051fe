import type { ErrorEvent, Exception, StackFrame } from '@sentry/core';
import { Platform } from 'react-native';
import { version } from '../../package.json';

const ERROR_TYPE = /^(?:[A-Z][A-Za-z]{0,40})?Error$/;
const CODE_NAME = /^[\w$.<>]{1,80}$/;
// A line of an error's message can look like a frame, so only frames in the app's own bundles count.
const OWN_BUNDLE = /(?:^|\/)(assets\/[\w.-]+\.js|index\.android\.bundle|main\.jsbundle)$/;

const matching = (pattern: RegExp, text: unknown): string | undefined =>
  typeof text === 'string' && pattern.test(text) ? text : undefined;

const allowedFrames = ({ filename = '', function: name, lineno, colno }: StackFrame): StackFrame[] => {
  const bundle = OWN_BUNDLE.exec(filename)?.[1];
  return bundle ? [{ filename: `app:///${bundle}`, function: matching(CODE_NAME, name), lineno, colno }] : [];
};

const allowedException = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type: matching(ERROR_TYPE, type) ?? 'Error',
  mechanism: { type: 'generic', handled: mechanism?.handled },
  stacktrace: { frames: stacktrace?.frames?.flatMap(allowedFrames) ?? [] },
});

/** Builds the event anew, so that a field which a later SDK adds stays behind too. Messages can quote a record. */
const allowedEvent = ({ event_id, timestamp, level, release, tags, exception }: ErrorEvent): ErrorEvent | null =>
  exception?.values
    ? {
        type: undefined,
        platform: 'javascript',
        event_id,
        timestamp,
        level,
        release,
        tags: { os: Platform.OS, screen: matching(CODE_NAME, tags?.screen) },
        exception: { values: exception.values.map(allowedException) },
      }
    : null;

/** For the phone's SDK and the browser's alike. Neither may load its default integrations. */
export const PRIVATE_OPTIONS = {
  release: `patient-protocol@${version}`,
  beforeSend: allowedEvent,
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
};
