import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { keepReport } from '../src/device/keptFiles';
import { readPending } from '../src/diary/uploads';
import { openScreen, renderApp, settle } from './support';

// What the app hands to other apps and takes from them, and what it says when they fail.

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
