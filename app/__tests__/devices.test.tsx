import { fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { replica } from '../src/store';
import { openScreen, renderApp, serverReply, settle } from './support';

const callsTo = (path: string) => jest.mocked(fetch).mock.calls.filter(([url]) => String(url).endsWith(path));

test('with no link, opening the app makes no device call, and Devices says what is not set up', async () => {
  await renderApp();
  await replica.setLocal('clinic-config', { forumUrl: null, wearables: ['oura'] });
  await openScreen('Devices');
  expect(screen.getByText('Your clinic has not set up Fitbit yet.')).toBeVisible();
  expect(callsTo('/devices/sync')).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Connect Oura Ring' }));
  await settle();
  expect(screen.getByText(/We could not reach the server/)).toBeVisible();
});

test('connecting opens the system browser, and sends the server what came back', async () => {
  await renderApp();
  await openScreen('Devices');
  const offline = jest.mocked(fetch).getMockImplementation()!;
  jest
    .mocked(fetch)
    .mockImplementation(async (url, init) =>
      String(url).endsWith('/connect') ? serverReply({ url: 'https://consent.example/' }) : offline(url, init),
    );
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: 'success', url: 'patientprotocol://devices?state=app.1&code=4%2Fa' });

  fireEvent.press(screen.getByRole('button', { name: 'Connect Fitbit' }));
  await settle();

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://consent.example/', 'patientprotocol://devices');
  expect(callsTo('/devices/fitbit/complete')[0]?.[1]?.body).toBe('{"state":"app.1","code":"4/a"}');
});
