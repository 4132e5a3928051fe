import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { DATABASE_NAME } from '../src/constants/storage';
import { replica } from '../src/store';
import {
  TODAY,
  openScreen,
  reading,
  renderApp,
  launchApp,
  serverRefusal,
  serverReply,
  settle,
  task,
  tick,
} from './support';

const fourTasks = [
  task('walk', 'Morning walk'),
  task('d3', 'Vitamin D3', { kind: 'supplement', dose: '2000 IU' }),
  task('puzzle', 'Brain training', { slot: 'midday', source: 'assigned' }),
  task('wind-down', 'Wind down', { slot: 'evening' }),
];

function expectTexts(...texts: (string | RegExp)[]) {
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeVisible());
}

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

test('Sign in asks for an address, then for the code', async () => {
  await launchApp();
  expectTexts('Sign in', 'E-mail');

  jest.mocked(fetch).mockResolvedValueOnce(serverReply());
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ruth@example.org');
  await press('button', 'Send code');

  expectTexts(/We sent a six-digit code to ruth@example.org/, /Resend code in \d+ s/);
});

test('A keychain that cannot be decrypted is an expired session, with the plan still there', async () => {
  await renderApp({ records: [task('walk', 'Morning walk')] });
  screen.unmount();
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(Object.assign(new Error('Decryption failed'), { code: 'E_INTERNAL_ERROR' }));
  await launchApp();
  expectTexts('Morning walk', 'Sign in again');
});

test('Start-up offers a retry when storage cannot be read, and loses nothing', async () => {
  await renderApp({ records: [task('walk', 'Morning walk')] });
  screen.unmount();
  jest.spyOn(createAsyncStorage(DATABASE_NAME), 'getMany').mockRejectedValueOnce(new Error('Disk error'));
  await launchApp();
  expectTexts('Your records could not be opened');
  await press('button', 'Try again');
  expectTexts('Morning walk');
});

test('Today invites a new patient to add a task', async () => {
  await renderApp();

  expectTexts('No tasks yet — add your first task.', 'Add task');
});

test('Today groups tasks by routine, and stores a tick while offline', async () => {
  await renderApp({ records: fourTasks });
  expectTexts('Morning', 'Midday', 'Evening', 'Vitamin D3', /2000 IU/);

  await press('checkbox', 'Morning walk');

  expect(screen.getByRole('checkbox', { name: 'Morning walk' })).toBeChecked();
  expect(await replica.find('completions', `walk:${TODAY}`)).toMatchObject({ status: 'done' });
  expectTexts('Offline — will sync');
});

test('Task editor shows a custom task, and takes a reminder time from the system picker', async () => {
  await renderApp({ records: [task('d3', 'Vitamin D3', { reminderTimes: ['08:00'] })] });
  await openScreen('TaskEditor', { taskId: 'd3' });
  expectTexts('Edit task', 'Time of day', 'Repeat', 'Delete task');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Vitamin D3');

  await press('button', /^Reminder 1/);
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date(2001, 0, 15, 9, 30));
  await (Platform.OS === 'ios' ? press('button', 'Done') : settle());
  await press('button', 'Save');

  expect(await replica.find('tasks', `d3:${TODAY}`)).toMatchObject({ reminderTimes: ['09:30'] });
});

test('Task editor shows an assigned task read-only', async () => {
  await renderApp({ records: fourTasks });
  await openScreen('TaskEditor', { taskId: 'puzzle' });

  expectTexts('Assigned task', 'Brain training');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('Reading entry lists recent readings and refuses a value out of range', async () => {
  await renderApp({ records: [reading('first')] });
  await openScreen('ReadingEntry', { type: 'glucose' });
  expectTexts('Add a reading', 'Last 30 readings', /\b90\b/);

  fireEvent.changeText(screen.getByLabelText('Blood glucose'), '700');
  await press('button', 'Save');

  expectTexts('Value out of range');
});

test('Progress shows three of four tasks as 75 %', async () => {
  await renderApp({ records: [...fourTasks, tick('walk'), tick('d3'), tick('puzzle')] });
  await openScreen('Progress');

  expectTexts('This week so far', /^75\s?%$/, '3 of 4 done');
});

test('More leads to Settings, where signing out empties the device', async () => {
  await renderApp();
  await openScreen('More');
  await press('button', /^Settings/);
  expectTexts('Glucose unit', 'Signed in as ruth@example.org');

  const asked = jest.spyOn(Alert, 'alert');
  await press('button', 'Sign out');
  await act(async () => asked.mock.lastCall[2][1].onPress());
  await settle();

  expectTexts('Send code');
  expect(await createAsyncStorage(DATABASE_NAME).getAllKeys()).toEqual([]);
});

test('Changes not synced gives the reason of the server', async () => {
  const refused = [{ index: 0, message: 'title: Too long' }];
  const reply = { now: Date.now(), cursor: '1', more: false, restarted: false, changes: [] };
  jest.mocked(fetch).mockImplementation(async (_url, request) => {
    const { writes } = JSON.parse(String(request?.body));
    return serverReply({ ...reply, refused: writes?.length ? refused : [] });
  });
  await renderApp({ records: [task('walk', 'Morning walk')] });
  await openScreen('RefusedChanges');

  expectTexts('Changes not synced', 'Reason: Too long', 'Discard');
});

test('An expired session keeps Today and leads to Sign in', async () => {
  jest.mocked(fetch).mockImplementation(async () => serverRefusal(401, 'session-expired'));
  await renderApp({ records: fourTasks });
  expectTexts('Morning walk', /Your sign-in has expired/);

  await openScreen('SignInAgain');

  expectTexts(/Everything you recorded is still on this device/, 'Send code');
});
