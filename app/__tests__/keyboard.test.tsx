import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { launchApp, openScreen, renderApp, serverReply, settle } from './support';

const [KEYBOARD, BOTTOM_BAR] = [336, 34];

// What each platform sends for a keyboard that covers the lowest 336 points.
const keyboard = (change: 'Show' | 'Hide') =>
  act(() => {
    const isIos = Platform.OS === 'ios';
    const height = isIos ? KEYBOARD : KEYBOARD - BOTTOM_BAR;
    DeviceEventEmitter.emit(`keyboard${isIos ? 'Will' : 'Did'}${change}`, { endCoordinates: { height } });
  });

const paddingUnder = (node) => StyleSheet.flatten(node.props.style).paddingBottom;

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, left: 0, right: 0, bottom: BOTTOM_BAR });
});

afterEach(() => keyboard('Hide'));

test('Save rises to just above the keyboard, and returns to above the home bar', async () => {
  await renderApp();
  await openScreen('MealLog');
  const underSave = () =>
    paddingUnder(screen.getByTestId('screen-MealLog')) + paddingUnder(screen.getByTestId('footer'));

  keyboard('Show');
  expect(underSave()).toBe(KEYBOARD + 12);
  keyboard('Hide');
  expect(underSave()).toBe(BOTTOM_BAR + 12);
});

test('the code step, which opens under a keyboard that is already up, keeps clear of it', async () => {
  await launchApp();
  keyboard('Show');
  jest.mocked(fetch).mockResolvedValueOnce(serverReply());
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ruth@example.org');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await settle();

  expect(screen.getByLabelText('Code')).toBeVisible();
  expect(paddingUnder(screen.getByTestId('screen-SignIn'))).toBe(KEYBOARD);
});

test('a sheet rises above the keyboard', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Go to a date' }));

  keyboard('Show');

  expect(paddingUnder(screen.getByTestId('sheet'))).toBe(KEYBOARD + 16);
});
