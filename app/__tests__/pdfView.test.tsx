import { render, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { cookies } from 'react-native-webview';
import { removeAllKeptFiles } from '../src/device/keptFiles';
import PdfView from '../src/device/pdfView';

const show = (base64: string) => render(<PdfView title="Winter plan" base64={base64} failureText="Damaged" />);

test('opening a report leaves the patient signed in to the forum', () => {
  cookies.add('forum-session');
  show('JVBERi0x');
  expect([...cookies]).toEqual(['forum-session']);
});

test('a report of 12 MB is loaded, and no copy of it outlives a sign-out', async () => {
  const base64 = 'JVBERi0x'.repeat(2_000_000);
  show(base64);
  expect(screen.getByTestId('web-view').props.loadedPage?.includes(base64)).toBe(true);

  await removeAllKeptFiles();
  expect(new Directory('file:///').list()).toHaveLength(0);
});
