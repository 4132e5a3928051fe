import { SERVER_HEADER } from '@protocol/core/sync';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import TrackPlayer, { Event } from 'react-native-track-player';
import { addVideoEntry } from '../src/diary/entries';
import { readPending } from '../src/diary/uploads';
import { NOW, openScreen, renderApp, serverReply, settle } from './support';

// Metro takes the package's browser build, and Jest would take the one for Node.
jest.mock('tus-js-client', () => jest.requireActual('../../node_modules/tus-js-client/lib.es5/browser'));

const MEGABYTE = 1024 * 1024;
const HOUR_MS = 3_600_000;

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

/** Syncs succeed, and each address for a file is a new one. */
const goOnline = () => {
  let signed = 0;
  jest.mocked(fetch).mockImplementation(async (url) => {
    const nothingNew = { now: Date.now(), cursor: 'a.0.b.0', more: false, restarted: false, refused: [], changes: [] };
    return serverReply(String(url).endsWith('/url') ? { url: `/media/signed/${++signed}` } : nothingNew);
  });
};

/** A tus server behind XMLHttpRequest. The second chunk's request goes to `onCut` and is never answered. */
const serveUploads = (onCut) => {
  const server = { calls: [], offset: 0, length: 0 };
  globalThis.XMLHttpRequest = class {
    upload = {};
    sent = {};
    open = (method) => (this.method = method);
    setRequestHeader = (name, value) => (this.sent[name] = value);
    getResponseHeader = (name) => this.headers[name] ?? null;
    abort = () => {};
    send(body) {
      server.calls.push(`${this.method} ${server.offset / MEGABYTE}`);
      if (server.calls.length === 3) return onCut(this);
      server.offset += body?.length ?? 0;
      server.length ||= this.sent['Upload-Length'];
      this.status = this.method === 'POST' ? 201 : 204;
      this.headers = {
        [SERVER_HEADER]: '2',
        Location: '/media/video/one',
        'Upload-Offset': String(server.offset),
        'Upload-Length': String(server.length),
      };
      setTimeout(() => this.onload());
    }
  };
  return server;
};

const moveApp = async (state) => {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
  await settle();
};

test.each([
  ['is cut', (request) => request.onerror(new Error('Software caused connection abort'))],
  ['goes silent', () => {}],
])('an upload whose connection %s in the background goes on from where it stopped', async (_how, endRequest) => {
  jest.mocked(AppState.addEventListener).mockClear();
  let underWay;
  const server = serveUploads((request) => (underWay = request));
  await renderApp();
  goOnline();
  const clip = new File(Paths.cache, 'clip.mp4');
  clip.write(new Uint8Array(5 * MEGABYTE));
  await act(() => addVideoEntry('v', '', { uri: clip.uri, durationSec: 5 }));
  await settle();

  await moveApp('background');
  await act(async () => endRequest(underWay));
  await settle(60_000);
  expect(Object.keys(await readPending())).toHaveLength(1);

  await moveApp('active');
  expect(server.calls).toEqual(['POST 0', 'PATCH 0', 'PATCH 2', 'HEAD 2', 'PATCH 2', 'PATCH 4']);
  expect([server.offset, await readPending()]).toEqual([5 * MEGABYTE, {}]);
});

describe('a recording whose address has expired goes on at its place, from a new one', () => {
  const openTownHall = async (id, source) => {
    const townHall = { id, category: 'townhall', title: 'Questions', publishedAt: '2027-01-01T09:00:00Z', ...source };
    await renderApp({ records: [{ collection: 'content', save: { ...townHall, durationSec: 3600 } }] });
    goOnline();
    await openScreen('TownHall', { id });
  };
  const waitADay = () => jest.setSystemTime(Date.now() + 24 * HOUR_MS);

  test('as video', async () => {
    await openTownHall('watched', { mediaUrl: 'file' });
    await press('Play video');
    fireEvent(screen.getByTestId('video'), 'progress', { currentTime: 600 });
    waitADay();
    fireEvent(screen.getByTestId('video'), 'error', { error: { errorString: 'ERROR_CODE_IO_BAD_HTTP_STATUS' } });
    await settle();
    await press('Try again');
    const { uri, startPosition } = screen.getByTestId('video').props.source;
    expect([new URL(uri).pathname, startPosition]).toEqual(['/media/signed/2', 600_000]);
  });

  test('as audio', async () => {
    await openTownHall('heard', { audioUrl: 'file' });
    await press('Play audio');
    const player = Object.fromEntries(TrackPlayer.addEventListener.mock.calls);
    act(() => player[Event.PlaybackProgressUpdated]({ position: 600, duration: 3600 }));
    waitADay();
    act(() => player[Event.PlaybackError]());
    await press('Play');
    expect(new URL((await TrackPlayer.getActiveTrack()).url).pathname).toBe('/media/signed/2');
    expect(TrackPlayer.seekTo).toHaveBeenLastCalledWith(600);
    await press('Stop listening');
  });
});

test("a journal's video whose address has expired plays from a new one", async () => {
  const entry = { id: 'v', kind: 'video', title: 'Walk', durationSec: 5, createdAt: NOW };
  const attachment = { id: 'journal-entries:v', fileId: 'file', contentType: 'video/mp4', bytes: 3 };
  await renderApp({
    records: [
      { collection: 'journal-entries', save: entry },
      { collection: 'attachments', save: attachment },
    ],
  });
  goOnline();
  await openScreen('JournalEditor', { id: 'v' });
  fireEvent(screen.getByTestId('video'), 'error', { error: { errorString: 'ERROR_CODE_IO_BAD_HTTP_STATUS' } });
  await press('Try again');
  expect(new URL(screen.getByTestId('video').props.source.uri).pathname).toBe('/media/signed/2');
});
