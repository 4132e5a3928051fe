import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import * as buildSettings from '../src/device/buildSettings';
import { reportCrash, startCrashReports } from '../src/device/crashReports';
import * as clinicRecords from '../src/clinic/useClinicRecords';
import * as uploadQueue from '../src/diary/useUploadQueue';
import { openScreen, renderApp, settle, task } from './support';

// The SDK is the real one. Only its native module and the network are fakes.
jest.mock('../src/device/buildSettings', () => ({ __esModule: true, serverUrl: 'https://clinic.example.org' }));
const nativeSdk = { initNativeSdk: jest.fn(), captureEnvelope: jest.fn(), addBreadcrumb: jest.fn() };
NativeModules.RNSentry = nativeSdk;

const MARK = 'zqmark';
const sent: string[] = [];
const nativeHandler = jest.fn();
let globalHandler = nativeHandler;

const markedError = () => {
  const error = Object.assign(new TypeError(`No ${MARK}\n    at ${MARK} (${MARK}.js:1:1)`), { record: MARK });
  error.stack = `TypeError: ${error.message}\n    at showDose (address at index.android.bundle:1:5120)`;
  return error;
};

const sentEvents = () => {
  expect(sent.join()).not.toContain(MARK);
  return sent.map((envelope) => {
    const [, item, event, ...more] = envelope.split('\n').map((line) => JSON.parse(line));
    expect([item, ...more]).toEqual([{ type: 'event' }]);
    return event;
  });
};

const turnOn = () => {
  Object.assign(buildSettings, { sentryDsn: 'https://key@sentry.example.org/7' });
  startCrashReports();
};

beforeEach(() => {
  sent.length = 0;
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => nativeHandler, setGlobalHandler: (handler) => (globalHandler = handler) },
    fetch: jest.fn(async (url: string, { body }) => {
      if (!url.startsWith('https://sentry.example.org/api/7/envelope/')) throw new TypeError('Network request failed');
      sent.push(body);
      return { status: 200, headers: { get: () => null } };
    }),
  });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

test('without a DSN nothing is started or sent', async () => {
  startCrashReports();
  reportCrash(markedError());
  await settle();
  expect([sent, globalHandler]).toEqual([[], nativeHandler]);
});

test('a fatal error is sent with the allow-list alone, and the native SDK never starts', async () => {
  turnOn();
  const sentry = require('@sentry/react-native');
  sentry.setUser({ email: MARK });
  sentry.setExtra('body', MARK);
  sentry.addBreadcrumb({ message: MARK });
  void globalHandler(markedError(), true);
  await settle();

  const frame = { filename: 'app:///index.android.bundle', function: 'showDose', lineno: 1, colno: 5120 };
  expect(sentEvents()).toEqual([
    {
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      platform: 'javascript',
      level: 'fatal',
      release: expect.stringMatching(/^patient-protocol@\d/),
      tags: { os: globalThis.__PROJECT_PLATFORM__ },
      sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
      exception: {
        values: [
          { type: 'TypeError', mechanism: { type: 'generic', handled: false }, stacktrace: { frames: [frame] } },
        ],
      },
    },
  ]);
  expect(nativeHandler).toHaveBeenCalled();
  Object.values(nativeSdk).forEach((call) => expect(call).not.toHaveBeenCalled());
});

const breakHook = (module, name) =>
  jest.spyOn(module, name).mockImplementation(() => {
    throw markedError();
  });

test('a crashed screen is reported by name and offers Back', async () => {
  turnOn();
  await renderApp({ records: [task('walk', MARK)] });
  Object.keys(clinicRecords).forEach((name) => breakHook(clinicRecords, name));
  await openScreen('CareTeam');
  expect(sentEvents()).toMatchObject([{ tags: { screen: 'CareTeam' } }]);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await settle();
  expect(screen.getByRole('checkbox', { name: MARK })).toBeOnTheScreen();
});

test('a crash outside every screen can be retried, and loses no unsent change', async () => {
  const broken = breakHook(uploadQueue, 'useUploadQueue');
  await renderApp({ records: [task('walk', 'Walk')] });
  broken.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await settle();
  expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeOnTheScreen();
  expect(screen.getByText('Offline — will sync')).toBeOnTheScreen();
});
