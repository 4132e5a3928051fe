import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { session } from '../src/store';
import { shareFile } from '../src/device/share';
import { openScreen, reading, renderApp, settle, TODAY } from './support';

const press = async (name: string) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

const lastShared = () => new File(jest.mocked(Share.open).mock.lastCall![0].url!);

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
