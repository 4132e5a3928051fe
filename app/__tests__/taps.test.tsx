import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert, DeviceEventEmitter } from 'react-native';
import { replica } from '../src/store';
import { openScreen, renderApp, settle, task, TODAY } from './support';

const tap = async (role, name, pageY, thenWait = 200) => {
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: { pageX: 150, pageY, timestamp: Date.now() } });
  await settle(thenWait);
};
const ticked = async () => (await replica.range('completions', { from: TODAY, to: TODAY })).map(({ taskId }) => taskId);
const records = [task('walk', 'Walk'), task('read', 'Read')];

test('two taps on a row are one, and quick taps on two rows are two', async () => {
  await renderApp({ records });
  await tap('checkbox', 'Walk', 400);
  await tap('checkbox', 'Walk', 405);
  await tap('checkbox', 'Read', 470);
  expect(await ticked()).toEqual(['walk', 'read']);
});

test("the system's dialog waits out a second tap, and one after its button ticks nothing", async () => {
  const alert = jest.spyOn(Alert, 'alert').mockClear();
  await renderApp({ records });
  await openScreen('TaskEditor', { taskId: 'walk' });
  await tap('button', 'Delete task', 600, 400);
  expect(alert).not.toHaveBeenCalled();
  await settle(200);
  await act(async () => alert.mock.lastCall[2].find(({ text }) => text === 'Delete').onPress());
  await settle(200);
  await tap('checkbox', 'Read', 300);
  expect(await ticked()).toEqual([]);
});

test('a second tap on Save does not close urgent advice', async () => {
  await renderApp();
  await openScreen('ReadingEntry', { type: 'glucose' });
  fireEvent.changeText(screen.getByLabelText('Blood glucose'), '46');
  await tap('button', 'Save', 700);
  await tap('button', 'I understand', 700);
  expect(screen.getByText('Get medical help now')).toBeVisible();
});

test("a second tap on the keyboard's return key does not close urgent advice either", async () => {
  await renderApp();
  await openScreen('ReadingEntry', { type: 'glucose' });
  const keyboard = (...names) =>
    act(() => names.forEach((name) => DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } })));
  await keyboard('keyboardWillShow', 'keyboardDidShow');
  fireEvent.changeText(screen.getByLabelText('Blood glucose'), '46');
  fireEvent(screen.getByLabelText('Blood glucose'), 'submitEditing');
  await keyboard('keyboardWillHide', 'keyboardDidHide');
  await settle(200);
  await tap('button', 'I understand', 800, 600);
  expect(screen.getByText('Get medical help now')).toBeVisible();
  await tap('button', 'I understand', 800);
  expect(screen.queryByText('Get medical help now')).toBeNull();
});
