import CookieManager from '@preeternal/react-native-cookie-manager';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { cookies } from 'react-native-webview';
import TrackPlayer, { Event } from 'react-native-track-player';
import { audioPlayer, playbackService } from '../src/device/audioPlayer';
import { listenTo, stopListening } from '../src/clinic/useListening';
import { keepReport, readKeptReport } from '../src/device/keptFiles';
import { replica, session } from '../src/store';
import { openScreen, renderApp, serverReply, settle } from './support';
import { netInfoFake } from './support/fakes';

const publishedAt = '2027-01-01T09:00:00Z';
const records = [
  {
    collection: 'reports',
    save: { id: 'r', type: 'treatment', title: 'Winter plan', publishedAt, isCurrent: true, filePath: 'f' },
  },
  {
    collection: 'assessments',
    save: { id: 'a', test: 'moca', score: 26, takenAt: '2027-01-01', subscores: { Recall: 4 } },
  },
  { collection: 'care-team', save: { id: 'c', name: 'Sample Coach', role: 'Coach', phone: '555 0101' } },
  { collection: 'content', save: { id: 'g', category: 'guide', title: 'Sleep', publishedAt } },
  { collection: 'content', save: { id: 'p', category: 'recipe', title: 'Pasta', publishedAt } },
  { collection: 'content', save: { id: 't', category: 'townhall', title: 'Questions', publishedAt, mediaUrl: 'v' } },
];

test.each([
  ['Reports', undefined, 'Winter plan'],
  ['ReportViewer', { id: 'r' }, 'Not available offline'],
  ['Assessments', undefined, 'Latest score, Jan 1, 2027'],
  ['AssessmentResults', { test: 'moca' }, 'Recall'],
  ['CareTeam', undefined, 'Sample Coach'],
  ['Forums', undefined, 'Not available offline'],
  ['Learn', undefined, 'Sleep'],
  ['Guide', { id: 'g' }, 'About 1 minute to read'],
  ['Recipe', { id: 'p' }, 'May not fit the guideline'],
  ['Resource', { id: 'gone' }, 'Your clinic has removed this.'],
  ['TownHall', { id: 't' }, 'Audio only'],
])('%s renders', async (name, params, text) => {
  await renderApp({ records });
  await openScreen(name, params);
  expect(screen.getByText(text)).toBeTruthy();
});

test('a kept report goes to the web view with PDF.js in the page', async () => {
  await renderApp({ records });
  await keepReport('f.pdf', new TextEncoder().encode('%PDF-1'));
  await openScreen('ReportViewer', { id: 'r' });
  const { html } = screen.getByTestId('web-view').props.source;
  expect(['globalThis.pdfjsWorker', 'globalThis.pdfjsLib', 'JVBERi0x'].filter((part) => !html.includes(part))).toEqual(
    [],
  );
});

test('the file of a report goes when the report does', async () => {
  await renderApp({ records });
  await keepReport('f.pdf', new Uint8Array([1]));
  await act(() => replica.remove('reports', 'r'));
  await settle();
  expect(await readKeptReport('f.pdf')).toBeUndefined();
});

test('search finds another form of a word', async () => {
  await renderApp({ records });
  await openScreen('Learn');
  fireEvent.changeText(screen.getByLabelText('Search'), 'question');
  await settle();
  await settle();
  expect(screen.getByText('1 match in Town Halls')).toBeVisible();
});

test('signing out signs out of the forum', async () => {
  await renderApp();
  cookies.add('forum-session');
  screen.unmount();
  await session.signOut();
  expect(cookies.size).toBe(0);
});

test('a phone whose cookies cannot be cleared still signs out', async () => {
  await renderApp();
  jest.spyOn(CookieManager, 'clearAllStores').mockRejectedValueOnce(new Error('The web view is being updated'));
  screen.unmount();
  await session.signOut();
  expect(session.state.getState().status).toBe('signed-out');
});

test('audio starts at the position given, and the lock screen controls it', async () => {
  await playbackService();
  await audioPlayer.start({ url: 'https://example.com/a.m4a', title: 'Questions', startSeconds: 42 }, () => {});
  expect(TrackPlayer.seekTo).toHaveBeenCalledWith(42);

  const listeners = Object.fromEntries(TrackPlayer.addEventListener.mock.calls);
  [Event.RemotePause, Event.RemotePlay, Event.RemoteJumpForward, Event.RemoteJumpBackward].forEach((event) =>
    listeners[event]({ interval: 15 }),
  );
  expect(TrackPlayer.pause).toHaveBeenCalledTimes(1);
  expect(TrackPlayer.play).toHaveBeenCalledTimes(2);
  expect(TrackPlayer.seekBy.mock.calls).toEqual([[15], [-15]]);

  listeners[Event.PlaybackQueueEnded]();
  await settle();
  expect(TrackPlayer.seekTo).toHaveBeenLastCalledWith(0);
});

test('audio that is stopped while it starts does not play on', async () => {
  let finishLoading;
  TrackPlayer.load.mockImplementationOnce(() => new Promise((resolve) => (finishLoading = resolve)));
  const starting = listenTo({ id: 't', title: 'Questions', audioUrl: 'https://example.com/a.m4a' }, 0);
  await settle();
  await Promise.all([stopListening(), settle()]);
  finishLoading();
  await Promise.all([starting, settle()]);

  const lastCall = (name) => TrackPlayer[name].mock.invocationCallOrder.at(-1);
  expect(lastCall('reset')).toBeGreaterThan(lastCall('play'));
});

test('audio that is started straight after a stop keeps its recording', async () => {
  const recording = { url: 'https://example.com/a.m4a', title: 'Questions', startSeconds: 0 };
  await audioPlayer.start(recording, () => {});
  await Promise.all([audioPlayer.stop(), audioPlayer.start(recording, () => {}), settle()]);

  expect(await TrackPlayer.getActiveTrack()).toMatchObject({ url: recording.url });
});

test('a headset’s one button pauses, and then plays', async () => {
  await playbackService();
  await audioPlayer.play();
  const press = Object.fromEntries(TrackPlayer.addEventListener.mock.calls)[Event.RemotePlayPause];

  for (const isPlaying of [false, true]) {
    press();
    await settle();
    expect(await TrackPlayer.getPlayWhenReady()).toBe(isPlaying);
  }
});

test('the forum starts with no cookies or storage, gets only its address, and stays open when the connection drops', async () => {
  jest
    .mocked(fetch)
    .mockImplementation(async (url) =>
      serverReply(
        String(url).endsWith('/config')
          ? { forumUrl: 'https://forum.example.com', wearables: [] }
          : { now: Date.now(), cursor: '1', more: false, changes: [], refused: [] },
      ),
    );
  await renderApp();
  cookies.add('left-by-the-last-person');
  await openScreen('Forums');
  const { source, onMessage } = screen.getByTestId('web-view').props;
  expect(source).toEqual({
    baseUrl: 'https://forum.example.com',
    html: expect.stringContaining('localStorage.clear()'),
  });
  await act(async () => onMessage());
  expect(cookies.size).toBe(0);
  expect(screen.getByTestId('web-view').props.onMessage).toBeUndefined();
  act(() => netInfoFake.setConnected(false));

  expect(screen.getByText('Offline — will sync')).toBeTruthy();
  expect(screen.getByTestId('web-view').props.source).toEqual({ uri: 'https://forum.example.com' });
});
