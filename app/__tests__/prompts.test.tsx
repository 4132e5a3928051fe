import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { confirm, showBanner } from '../src/components';
import { renderApp, settle } from './support';

test('confirm resolves with the button that was chosen, and with no when dismissed', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const ask = () => confirm({ title: 'Delete?', message: 'It goes.', confirmLabel: 'Delete', destructive: true });
  const choose = (text: string) => alert.mock.lastCall?.[2]?.find((button) => button.text === text)?.onPress?.();

  await settle();
  const agreed = ask();
  choose('Delete');
  const declined = ask();
  choose('Cancel');
  const dismissed = ask();
  alert.mock.lastCall?.[3]?.onDismiss?.();

  expect(await Promise.all([agreed, declined, dismissed])).toEqual([true, false, false]);
});

test('a banner still offers its action after ten seconds, and goes once it is used', async () => {
  const onPress = jest.fn();
  await renderApp();
  act(() => showBanner({ message: 'Walk unticked', action: { label: 'Undo', onPress } }));
  await settle(10_000);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Walk unticked')).toBeNull();
});

test('a plain banner goes by itself, and a failure stays', async () => {
  await renderApp();
  act(() => showBanner({ message: 'Noted' }));
  expect(screen.getByText('Noted')).toBeOnTheScreen();
  await settle(7_000);
  expect(screen.queryByText('Noted')).toBeNull();

  act(() => showBanner({ message: 'Not stored', tone: 'danger' }));
  await settle(60_000);
  expect(screen.getByText('Not stored')).toBeOnTheScreen();
});
