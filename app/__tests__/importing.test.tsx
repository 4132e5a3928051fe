import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from '../src/device/pickFile';
import { replica } from '../src/store';
import { openScreen, reading, renderApp, settle, TODAY } from './support';

const press = async (name: string | RegExp) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

const offerFile = (content: string | Uint8Array) => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'picked.csv');
  copy.write(content);
  const assets = [{ name: 'meter.csv', uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return copy;
};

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

test('a workbook is read', async () => {
  await renderApp();
  await openScreen('ImportReadings');
  offerFile(new Uint8Array(readFileSync(join(__dirname, '../../core/src/meter-files/samples/harder/workbook.xlsx'))));
  await press('Choose a file');
  expect(await screen.findByRole('button', { name: 'Add 4 readings' })).toBeVisible();
});

test("a sensor's values lead to their figures, and stay out of the finger-sticks", async () => {
  await renderApp();
  await openScreen('ImportReadings');
  offerFile(`Date,Sensor glucose (mg/dL)\n${TODAY} 05:00,100\n${TODAY} 05:15,Low`);
  await press('Choose a file');
  await press('Add 2 sensor values');
  await press('See the sensor’s figures');
  expect(screen.getByLabelText(/A typical day: lowest 70 mg\/dL/)).toBeVisible();
  expect(screen.getByText(/too little to rely on/)).toBeVisible();
  expect(await replica.range('readings', { from: TODAY, to: TODAY })).toEqual([]);
});

test('a file past the limit is not read, and a closed picker gives nothing', async () => {
  offerFile('12345');
  expect(await pickFile(4)).toEqual({ name: 'meter.csv', bytes: null });
  expect(await pickFile(4)).toBeNull();
});
