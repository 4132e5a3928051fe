import { screen } from '@testing-library/react-native';
import TrackPlayer, { Event } from 'react-native-track-player';
import { audioPlayer, playbackService } from '../src/device/audioPlayer';
import { replica } from '../src/store';
import { openScreen, renderApp } from './support';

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
  { collection: 'content', save: { id: 't', category: 'townhall', title: 'Questions', publishedAt, mediaUrl: 'v' } },
];

test.each([
  ['Reports', undefined, 'Winter plan'],
  ['ReportViewer', { id: 'r' }, 'Not available offline'],
  ['Assessments', undefined, /Latest score: 26/],
  ['AssessmentResults', { test: 'moca' }, 'Recall: 4'],
  ['CareTeam', undefined, 'Sample Coach'],
  ['Forums', undefined, 'Not available offline'],
  ['Learn', undefined, 'Sleep'],
  ['Article', { id: 't' }, 'Audio only'],
])('%s renders', async (name, params, text) => {
  await renderApp({ records });
  await openScreen(name, params);
  expect(screen.getByText(text)).toBeTruthy();
});

test('a kept report goes to the web view with PDF.js in the page', async () => {
  await renderApp({ records });
  await replica.setLocal('report/f', 'JVBERi0x');
  await openScreen('ReportViewer', { id: 'r' });
  const { html } = screen.getByTestId('web-view').props.source;
  expect(['globalThis.pdfjsWorker', 'globalThis.pdfjsLib', 'JVBERi0x'].filter((part) => !html.includes(part))).toEqual(
    [],
  );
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
});
