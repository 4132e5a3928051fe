import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { pickTextFile } from '../src/device/pickFile';
import { replica, session } from '../src/store';
import { shareFile } from '../src/device/share';
import { openScreen, reading, renderApp, settle, TODAY } from './support';

const press = async (name: string) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

const offerFile = (text: string) => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'picked.csv');
  copy.write(text);
  const assets = [{ name: 'meter.csv', uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return copy;
};

const lastShared = () => new File(jest.mocked(Share.open).mock.lastCall![0].url!);

test('an import adds only what is new, and leaves no copy of the file', async () => {
  await renderApp({ records: [reading('typed')] });
  await openScreen('ImportReadings');
  const copy = offerFile(`Date,Time,Glucose (mg/dL),Ketones\n${TODAY},07:16,90,1.2`);
  await press('Choose a file');
  await press('Add 1 reading');
  expect(screen.getByText('1 reading added')).toBeTruthy();
  const held = await replica.range('readings', { from: TODAY, to: TODAY });
  expect(held.map(({ type, source }) => `${type} ${source}`).sort()).toEqual(['glucose manual', 'ketone import']);
  expect(copy.exists).toBe(false);
});

test('a file past the limit is not read, and a closed picker gives nothing', async () => {
  offerFile('12345');
  expect(await pickTextFile(4)).toEqual({ name: 'meter.csv', text: null });
  expect(await pickTextFile(4)).toBeNull();
});

test('an export goes to the share sheet', async () => {
  await renderApp({ records: [reading('typed')] });
  await openScreen('ExportReadings');
  await press('Share CSV file');
  expect(await lastShared().text()).toContain(`${TODAY},07:15:00,UTC-05:00,glucose,90,mg/dL,fasting`);
});

test('a shared copy stays in its folder, and goes at sign-out', async () => {
  await renderApp();
  await shareFile({ name: '../My report.pdf', mimeType: 'application/pdf', data: new Uint8Array([1]) });
  expect(lastShared().uri).toMatch(/\/shared\/\.\.-My-report\.pdf$/);
  expect(lastShared().exists).toBe(true);
  screen.unmount();
  await session.signOut();
  expect(lastShared().exists).toBe(false);
});

test('offline, the summary says that it needs a connection', async () => {
  await renderApp();
  await openScreen('VisitSummary');
  await press('Share PDF');
  expect(screen.getByText(/needs a connection/)).toBeTruthy();
});
