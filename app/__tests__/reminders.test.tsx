import notifee, * as library from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { notifications } from '../src/device/notifications';
import { navigationRef } from '../src/navigation/navigationRef';
import { answerReminders } from '../src/reminders/answering';
import { rescheduleReminders } from '../src/reminders/schedule';
import { replica, session } from '../src/store';
import { openScreen, renderApp, settle, task, tick } from './support';

const { AlarmType, AndroidNotificationSetting, AuthorizationStatus, TriggerType } = library;
const { phone } = library as unknown as typeof import('../__mocks__/@notifee/react-native');

const vitamin = task('d3', 'Vitamin D3', { kind: 'supplement', dose: '2000 IU', reminderTimes: ['08:00'] });
const walk = task('walk', 'Walk', { reminderTimes: ['17:00'] });

const reminders = () => [...phone.pending.values()].filter(({ notification }) => notification.body);

const start = async (records) => {
  await renderApp({ records });
  await settle();
};
const press = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
  await settle();
};

beforeAll(answerReminders);
beforeEach(() => {
  phone.launchedBy = null;
  phone.authorizationStatus = AuthorizationStatus.AUTHORIZED;
  phone.alarm = AndroidNotificationSetting.ENABLED;
  jest.mocked(notifee.createTriggerNotification).mockClear();
  jest.mocked(notifee.requestPermission).mockClear();
});

test('a daily 08:00 supplement asks notifee for the next 08:00, and sign-out cancels all', async () => {
  await start([vitamin]);

  expect(notifee.createTriggerNotification).toHaveBeenNthCalledWith(
    1,
    expect.objectContaining({ body: 'Vitamin D3, 2000 IU', data: expect.objectContaining({ date: '2027-01-07' }) }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse('2027-01-07T08:00:00-05:00'),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
  expect(reminders()).toHaveLength(60);
  expect(reminders().at(-1).notification.body).toMatch(/^Please open the app/);

  await act(() => session.signOut());
  await settle();
  expect(phone.pending.size).toBe(0);
});

test('a tick cancels its own reminder, and one without a reminder changes nothing', async () => {
  await start([walk, task('read', 'Read')]);
  expect(phone.pending.has('2027-01-06T17:00')).toBe(true);
  jest.mocked(notifee.createTriggerNotification).mockClear();

  await act(() => replica.commit([tick('read')]));
  await settle();
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();

  await act(() => replica.commit([tick('walk')]));
  await settle();
  expect(phone.pending.has('2027-01-06T17:00')).toBe(false);
  // The list moves on by that reminder and its follow-up, and so do the four requests at its end.
  expect(notifee.createTriggerNotification.mock.calls.filter(([{ body }]) => body)).toHaveLength(6);
});

test("every reminder is set again once the phone's zone has changed, since iOS holds clock times", async () => {
  await start([vitamin]);
  jest.mocked(notifee.createTriggerNotification).mockClear();
  const options = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  options.mockReturnValue({ timeZone: 'Asia/Tokyo' });
  await rescheduleReminders();
  options.mockRestore();
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(phone.pending.size);
});

test('working the reminders out again hardly calls Intl', async () => {
  await start([vitamin, walk, task('read', 'Read')]);
  const formats = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  await rescheduleReminders();
  expect(formats.mock.calls.length).toBeLessThan(5);
  formats.mockRestore();
});

test('a start makes the reminders of an earlier run again, and drops those that are no longer wanted', async () => {
  const { schedule, cancelAll } = notifications;
  const times = { instant: Date.now() + 60_000, expiresAt: Date.now() + 600_000 };
  const reminder = { id: 'kept', key: 'kept', body: 'New', title: 'Reminder', date: '2027-01-07', doses: [], ...times };
  await start([]);
  await cancelAll();
  ['kept', 'dropped'].forEach((id) => phone.pending.set(id, { notification: { body: 'Old' }, trigger: {} }));

  await schedule({ pending: [reminder], standing: [] }, 'granted');
  await settle();
  expect([...phone.pending].map(([id, { notification }]) => [id, notification.body])).toEqual([['kept', 'New']]);
});

test('a reminder on show stays until all of its tasks are ticked, and leaves a player alone', async () => {
  await start([walk, task('pills', 'Fish oil & zinc', { reminderTimes: ['17:00'] })]);
  await act(() => phone.runUntil('2027-01-06T17:05:00-05:00'));
  phone.shown.set('player', { title: 'Town hall' });

  await press('checkbox', 'Fish oil & zinc');
  expect(phone.shown.get('2027-01-06T17:00').body).toBe('Walk');
  await press('checkbox', 'Walk');
  expect([...phone.shown.keys()]).toEqual(['player']);
});

test('the switch in Settings stops reminders, and Today says so and restarts them', async () => {
  await start([vitamin]);
  await openScreen('Settings');
  await press('switch', 'Reminders');
  expect(phone.pending.size).toBe(0);
  await openScreen('Today');
  expect(screen.getByText('Reminders are off.')).toBeTruthy();
  await press('button', 'Turn on');
  expect(reminders()).toHaveLength(60);
});

test('permission is asked for once, when a reminder first matters, and a refusal is shown', async () => {
  phone.authorizationStatus = AuthorizationStatus.DENIED;
  await start([]);
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await act(() => replica.commit([vitamin]));
  await settle();
  await openScreen('Settings');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Reminders cannot reach you')).toBeTruthy();

  phone.authorizationStatus = AuthorizationStatus.AUTHORIZED;
  await press('button', 'Allow notifications');
  expect(screen.queryByText('Reminders cannot reach you')).toBeNull();
});

test('without exact alarms Android alone reminds inexactly, and says so', async () => {
  phone.alarm = AndroidNotificationSetting.DISABLED;
  await start([vitamin]);
  await openScreen('Settings');

  const isAndroid = Platform.OS === 'android';
  expect(screen.queryByText('Reminders may come late') !== null).toBe(isAndroid);
  expect(phone.pending.get('2027-01-07T08:00').trigger).toMatchObject({
    alarmManager: { type: isAndroid ? AlarmType.SET_AND_ALLOW_WHILE_IDLE : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
  // Android rations inexact alarms, so none is spent on looking ahead.
  expect(phone.pending.size).toBe(reminders().length);
});

test('a tap opens its day: from a cold start, in front and from behind', async () => {
  const tap = (date) => phone.press({ data: { date } });
  const shown = () => {
    const { name, params } = navigationRef.getCurrentRoute();
    return [name, (params as { date?: string } | undefined)?.date];
  };
  phone.launchedBy = { notification: { data: { date: '2027-01-05' } }, pressAction: { id: 'default' } };
  await start([vitamin]);
  expect(shown()).toEqual(['Today', '2027-01-05']);

  await openScreen('MealLog');
  phone.isAppInFront = true;
  await act(() => tap('2027-01-04'));
  await settle();
  expect(shown()).toEqual(['Today', '2027-01-04']);

  phone.isAppInFront = false;
  await act(() => tap('2027-01-06'));
  await settle();
  expect(shown()).toEqual(['Today', undefined]);
});

test('the meal form saves a meal with its result, and the time zone can be searched', async () => {
  await start([]);
  await openScreen('MealLog');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Toast');
  await press('checkbox', 'Grains');
  await press('button', 'Save');
  expect(await replica.range('meals', { from: '2027-01-06', to: '2027-01-06' })).toMatchObject([
    { type: 'lunch', description: 'Toast', tags: ['grains'], eatenAt: '2027-01-06T12:00:00-05:00' },
  ]);

  await openScreen('TimeZone');
  fireEvent.changeText(screen.getByLabelText('Search'), 'são paulo');
  await settle();
  fireEvent.press(screen.getAllByRole('button', { name: /S[aã]o Paulo/ })[0]);
  await settle();
  expect(await replica.find('profile', 'me')).toMatchObject({ timezone: 'America/Sao_Paulo' });
});
