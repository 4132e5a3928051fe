import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { session } from '../src/store';
import { renderApp } from './support';

// Metro runs a module only when it is first used, so this one never runs unless something is shared.
jest.mock('../src/device/share', () => ({}));

test('signing out removes a file that was shared before the app was last started', async () => {
  const copy = new File(Paths.cache, 'shared', 'readings.csv');
  copy.write('Date,Time');
  await renderApp();
  screen.unmount();
  await session.signOut();
  expect(copy.exists).toBe(false);
});
