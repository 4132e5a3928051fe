import type { User } from '@protocol/core/records';
import { CommonActions } from '@react-navigation/native';
import { act, cleanup, render } from '@testing-library/react-native';
import App from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { ScreenParams } from '../../src/navigation/types';
import { Home } from '../../src/navigation/Home';
import { forms, pages, tabs } from '../../src/navigation/routes';
import { replica, session, syncLoop, type Change } from '../../src/store';
import { serverReply } from './fakes';
import { NOW, patient } from './records';

interface Scene {
  /** Saved through the store, so they wait in its queue. */
  records?: Change[];
  user?: Partial<User>;
  hasDownloaded?: boolean;
}

let sinceFirstTest = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  // On a phone this never runs backwards, and the app remembers its last tap by it.
  const { now } = performance;
  const start = (sinceFirstTest += 1e12);
  performance.now = () => start + now();
});

afterEach(async () => {
  cleanup();
  // The store is one per file, so the next test gets it back empty.
  await session.signOut();
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Lets storage reads, transitions and the sync loop's short delay finish. */
export async function settle(milliseconds = 1000): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the app on whatever the device holds: Sign in, unless the test has signed in before. */
export async function launchApp(): Promise<void> {
  // As on a phone a moment after its start.
  await Promise.all([Home, ...Object.values({ ...pages, ...forms })].map(({ preload }) => preload()));
  render(<App />);
  await settle();
}

/** The whole app, signed in and on Today, with no server in reach since its first download. */
export async function renderApp({ records = [], user, hasDownloaded = true }: Scene = {}): Promise<void> {
  const nothingNew = { now: Date.now(), cursor: 'a.0.b.0', more: false, restarted: false, refused: [], changes: [] };
  if (hasDownloaded) jest.mocked(fetch).mockResolvedValueOnce(serverReply(nothingNew));
  await session.signIn({ token: 'token', refreshToken: 'refresh-token', user: { ...patient, ...user } });
  await syncLoop.syncNow();
  await replica.commit(records);
  await launchApp();
}

export async function openScreen<Name extends keyof ScreenParams>(
  name: Name,
  params?: ScreenParams[Name],
): Promise<void> {
  const action = tabs.some(({ firstPage }) => firstPage === name)
    ? CommonActions.navigate('Tabs', { screen: `${name}Tab`, params: { screen: name, params } }, { pop: true })
    : CommonActions.navigate(name, params);
  await act(async () => navigationRef.dispatch(action));
  await settle();
}
