import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { keepReport } from '../src/device/keptFiles';
import { readPending } from '../src/diary/uploads';
import { replica } from '../src/store';
import { openScreen, renderApp, settle } from './support';

// What the app hands to other apps and takes from them, and what it says when they fail.

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const coach = { id: 'c', name: 'Sam', role: 'Coach', phone: '+1 (202) 555-0101', email: 'sam+care@example.com' };
const report = { id: 'r', type: 'treatment', title: 'Plan', publishedAt: '2027-01-01T15:00:00Z', isCurrent: true };
const records = [
  { collection: 'care-team', save: coach },
  { collection: 'reports', save: { ...report, filePath: 'f' } },
];

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

test('the dialer and the mail app get clean addresses, and without them the number is shown', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ records });
  await openScreen('CareTeam');
  await press('Call Sam');
  await press('E-mail Sam');
  expect(openURL.mock.calls).toEqual([['tel:+12025550101'], ['mailto:sam%2Bcare@example.com']]);

  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await press('Call Sam');
  expect(screen.getByText(/no app for that\. Use \+1 \(202\) 555-0101/)).toBeOnTheScreen();
});

test('a share sheet that fails says so, and the next try hands over the whole report', async () => {
  await renderApp({ records });
  await keepReport('f.pdf', new TextEncoder().encode('%PDF-1'));
  await openScreen('ReportViewer', { id: 'r' });
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('No app'));
  await press('Share');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();

  await press('Share');
  const [{ url, ...options }] = jest.mocked(Share.open).mock.lastCall;
  expect(options).toEqual({ type: 'application/pdf', failOnCancel: false });
  expect([new File(url).name, await new File(url).text()]).toEqual(['treatment-report-2027-01-01.pdf', '%PDF-1']);
});

test('a closed photo picker changes nothing, and a picked photo is shrunk and waits with its meal', async () => {
  await renderApp();
  await openScreen('MealLog');
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });
  await press('Choose a photo');
  expect(ImageResizer.createResizedImage).not.toHaveBeenCalled();

  const original = new File(Paths.cache, 'large.jpg');
  [original, new File(Paths.cache, 'small.jpg')].forEach((file) => file.write(new Uint8Array([1, 2, 3])));
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ uri: original.uri }] });
  await press('Choose a photo');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Salmon');
  await press('Save');
  expect(Object.values(await readPending())).toMatchObject([{ collection: 'meals', file: expect.any(String) }]);
  expect(original.exists).toBe(false);
});

test('a picked video of over 3 minutes is refused and removed, and a shorter one is saved', async () => {
  const offer = (name, duration) => {
    const file = new File(Paths.cache, name);
    file.write(new Uint8Array([1, 2, 3]));
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ uri: file.uri, duration, fileSize: 3 }] });
    return file;
  };
  await renderApp();
  await openScreen('Journal');
  await press('Add a video');
  const long = offer('long.mp4', 181);
  await press('Choose a video');
  expect(screen.getByText(/longer than 3 minutes/)).toBeOnTheScreen();
  expect(long.exists).toBe(false);

  offer('short.mp4', 180);
  await press('Choose a video');
  await press('Save');
  expect(await replica.range('journal-entries', JANUARY)).toMatchObject([{ kind: 'video', durationSec: 180 }]);
});

test('a closed date picker changes nothing, and a picked day is the one that is saved', async () => {
  const picker = () => screen.getByTestId('system-picker');
  const isWheel = Platform.OS === 'ios';
  await renderApp();
  await openScreen('MealLog');
  await press(/^Date/);
  expect(picker().props.maximumDate).toEqual(new Date(2027, 0, 6, 23, 59));
  if (isWheel) {
    fireEvent(picker(), 'valueChange', {}, new Date(2027, 0, 2, 12));
    await press('Close');
  } else {
    fireEvent(picker(), 'dismiss');
    await settle();
  }

  await press(/^Date/);
  expect(picker().props.value).toEqual(new Date(2027, 0, 6, 12));
  fireEvent(picker(), 'valueChange', {}, new Date(2027, 0, 4, 12));
  await (isWheel ? press('Done') : settle());
  fireEvent.changeText(screen.getByLabelText('Description'), 'Salmon');
  await press('Save');
  expect(await replica.range('meals', JANUARY)).toMatchObject([{ eatenAt: expect.stringMatching(/^2027-01-04T/) }]);
});
