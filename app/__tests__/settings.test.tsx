import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { replica } from '../src/store';
import { openScreen, renderApp, settle } from './support';

const storedName = async () => (await replica.find('profile', 'me')).displayName;

test('the name is saved on leaving the field, and on leaving the screen', async () => {
  await renderApp();
  await openScreen('Settings');
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Ruth ');
  fireEvent(screen.getByLabelText('Your name'), 'blur');
  await settle();
  expect(await storedName()).toBe('Ruth');

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ruth Sample');
  act(() => navigationRef.goBack());
  await settle();
  await settle();
  expect(await storedName()).toBe('Ruth Sample');
});

test('a name that is still being typed is saved at a pause, and when the app leaves the front', async () => {
  await renderApp();
  await openScreen('Settings');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ruthie ');
  await settle();
  expect(await storedName()).toBe('Ruthie');
  expect(screen.getByLabelText('Your name').props.value).toBe('Ruthie ');

  jest.mocked(AppState.addEventListener).mockClear();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ruthie S');
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, tell]) => tell('background')));
  await settle(10);
  expect(await storedName()).toBe('Ruthie S');
});

test('a city that names no zone can be chosen', async () => {
  await renderApp();
  await openScreen('TimeZone');
  fireEvent.changeText(screen.getByLabelText('Search'), 'Seattle');
  await settle();
  fireEvent.press(screen.getByText('Seattle'));
  await settle();
  expect((await replica.find('profile', 'me')).timezone).toBe('America/Los_Angeles');
});
