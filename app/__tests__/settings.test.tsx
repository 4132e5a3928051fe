import { act, fireEvent, screen } from '@testing-library/react-native';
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

test('a city that names no zone can be chosen', async () => {
  await renderApp();
  await openScreen('TimeZone');
  fireEvent.changeText(screen.getByLabelText('Search'), 'Seattle');
  await settle();
  fireEvent.press(screen.getByText('Seattle'));
  await settle();
  expect((await replica.find('profile', 'me')).timezone).toBe('America/Los_Angeles');
});
