import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { keepFile, openKeptFile } from '../src/device/keptFiles';
import { pickPhoto, pickVideo } from '../src/device/mediaPicker';
import { addVideoEntry } from '../src/diary/entries';
import { readPending } from '../src/diary/uploads';
import { replica, session } from '../src/store';
import { imagePickerFake, openScreen, renderApp, settle } from './support';

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

const cached = (name: string) => {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array([1, 2, 3, 4, 5]));
  return file.uri;
};

async function startVideoEntry() {
  await renderApp();
  await openScreen('Journal');
  await press('Add a video');
}

test('a text entry needs some words, and is then listed', async () => {
  await renderApp();
  await openScreen('Journal');
  await press('Write an entry');
  await press('Save');
  expect(screen.getByText('Write a title or a few words first.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Title'), 'A good walk');
  await press('Save');
  expect(screen.getByText('A good walk')).toBeVisible();
});

test.each(['requestCameraPermission', 'requestMicrophonePermission'] as const)(
  'a refused %s disables recording, and a video can still be picked',
  async (request) => {
    jest.mocked(VisionCamera[request]).mockResolvedValueOnce(false);
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ uri: cached('picked.mp4'), duration: 180 }] });
    await startVideoEntry();
    await press('Record a video');
    expect(screen.getByRole('button', { name: 'Record a video' })).toBeDisabled();
    await press('Choose a video');
    expect(screen.getByText('Use a different video')).toBeVisible();
  },
);

test('the screen stays on while the camera is open', async () => {
  await startVideoEntry();
  jest.mocked(useKeepAwake).mockClear();
  await press('Record a video');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a denied photo library is reported as such', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ errorCode: 'permission' });
  expect(await pickPhoto()).toBe('denied');
});

test('picking leaves no copies but those that were handed over', async () => {
  const onDisk = () => new Directory('file:///').list().map(({ uri }) => uri);
  const expected = onDisk();
  for (let round = 0; round < 2; round++) {
    imagePickerFake.offerVideo();
    expected.push((await pickVideo()).uri);
  }
  expect(onDisk()).toEqual(expected);
});

test('a video recorded offline waits in lasting storage until sign-out', async () => {
  const kept = new Directory(Paths.document, 'uploads');
  cached('clip.mp4');
  await startVideoEntry();
  for (const name of ['Record a video', 'Start recording', 'Stop recording', 'Save']) {
    await press(name);
  }
  expect(screen.getByText('Waiting to upload')).toBeVisible();
  expect(kept.list()).toHaveLength(1);
  screen.unmount();
  await session.signOut();
  expect(kept.list()).toHaveLength(0);
});

test('a kept file is read in parts', async () => {
  const file = await openKeptFile(await keepFile(cached('parts.mp4')));
  expect([file.size, [...(file.read(1, 3) as Uint8Array)]]).toEqual([5, [2, 3]]);
});

test('a video whose entry cannot be stored goes back to its form', async () => {
  await renderApp();
  const uri = cached('again.mp4');
  jest.spyOn(replica, 'save').mockRejectedValueOnce(new Error('Full'));
  await expect(addVideoEntry('v', '', { uri, durationSec: 5 })).rejects.toThrow('Full');
  expect([new File(uri).exists, await readPending()]).toEqual([true, {}]);
});

test('an entry that is started on an earlier day belongs to that day', async () => {
  await renderApp();
  await openScreen('JournalEditor', { date: '2027-01-02' });
  expect(screen.getByText('This entry is for Saturday, January 2.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Late');
  await press('Save');
  expect(await replica.range('journal-entries', { from: '2027-01-02', to: '2027-01-02' })).toMatchObject([
    { title: 'Late' },
  ]);
});
