import * as library from '@notifee/react-native';
import { DAY_MS, MINUTE_MS } from '@protocol/core/calendar';
import { toTable } from '@protocol/core/sync';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { changeProfile } from '../src/account/profile';
import { DATABASE_NAME } from '../src/constants/storage';
import { skip } from '../src/plan/ticking';
import { answerReminders } from '../src/reminders/answering';
import { checkReminders } from '../src/reminders/schedule';
import { queries, replica, session, syncLoop } from '../src/store';
import { serverReply } from './support/fakes';
import { patient, task, tick, TODAY } from './support/records';

// No screen is mounted in any of these.

const { phone } = library as unknown as typeof import('../__mocks__/@notifee/react-native');
const isAndroid = Platform.OS === 'android';
const [DONE, LATER] = ['All done', 'Remind me in 15 minutes'];

const at = (time, date = TODAY) => `${date}T${time}:00-05:00`;
const three = ['A', 'B', 'C'].map((name) => task(name, name, { reminderTimes: ['08:00'] }));
const twelve = Array.from({ length: 12 }, (_, index) =>
  task(`t${index}`, `Dose ${index}`, { reminderTimes: [`${String(index + 8).padStart(2, '0')}:00`] }),
);
const shown = () => [...phone.shown.values()];
const namesOf = ({ body }) => body.split(/<br>|\n/);
const heardAt = () => phone.heard.map((each) => each.at);
const ticks = (date = TODAY) => replica.range('completions', { from: date, to: date });

const start = async (records) => {
  await session.signIn({ token: 'token', refreshToken: 'refresh-token', user: patient });
  await replica.commit(records);
  await checkReminders();
};

beforeAll(answerReminders);
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(at('07:00')) });
  Object.assign(phone, { heard: [], mostShown: 0 });
});
afterEach(async () => {
  await session.signOut();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('the button ticks once, with the first time, and leaves a skip', async () => {
  await start(three);
  await phone.runUntil(at('08:01'));
  const [reminder] = shown();
  expect(reminder.title).toMatch(/^Your Wednesday 8:00\sAM reminder$/);
  expect(reminder.ios.interruptionLevel).toBe('timeSensitive');
  await skip(replica, TODAY, (await replica.read(queries.plan)).get('C')[0], 'Nausea');

  await Promise.all([phone.press(reminder, DONE), phone.press(reminder, DONE)]);
  await phone.runUntil(at('09:00'));
  await phone.press(reminder, DONE);
  expect((await ticks()).map(({ taskId, status, completedAt }) => [taskId, status, completedAt]).sort()).toEqual([
    ['A', 'done', at('08:01')],
    ['B', 'done', at('08:01')],
    ['C', 'skipped', at('08:01')],
  ]);
  expect(await replica.read(queries.queued)).toBe(6);
  expect(shown()).toEqual([]);
  expect(phone.heard).toHaveLength(1);
});

test('a press that starts the app opens the store itself, also while the app does', async () => {
  await start(three);
  await phone.runUntil(at('08:01'));
  await syncLoop.stop();
  session.state.setState(session.state.getInitialState(), true);

  const pressing = phone.press(shown()[0], DONE);
  expect(session.state.getState()).not.toBe(session.state.getInitialState());
  await Promise.all([pressing, session.open()]);
  expect(await ticks()).toHaveLength(3);
});

test('the reminder stays if the tick cannot be stored', async () => {
  await start(three);
  await phone.runUntil(at('08:01'));
  await syncLoop.stop();
  jest.spyOn(createAsyncStorage(DATABASE_NAME), 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
  await phone.press(shown()[0], DONE);
  expect(await ticks()).toEqual([]);
  expect(shown()).toMatchObject([{ title: expect.stringContaining('not saved') }]);

  await phone.press(shown()[0], DONE);
  expect(await ticks()).toHaveLength(3);
  expect(shown()).toEqual([]);
});

test('with one of three ticked it names the other two without a sound, and sounds again at 08:30', async () => {
  await start(three);
  await phone.runUntil(at('08:05'));
  await replica.commit([tick('B')]);
  await checkReminders();
  expect(shown().map(namesOf)).toEqual([['A', 'C']]);

  await phone.runUntil(at('12:00'));
  expect(heardAt()).toEqual([at('08:00'), at('08:30')].map(Date.parse));
  expect(namesOf(phone.heard[1])).toEqual(['A', 'C']);
  await checkReminders();
  expect(shown()).toMatchObject([{ title: expect.stringMatching(/^Still open from Wednesday/) }]);
});

test('one that is put off returns in 15 minutes, unless it is ticked first', async () => {
  await start(three);
  await phone.runUntil(at('08:00'));
  await phone.press(shown()[0], LATER);
  expect(shown()).toEqual([]);
  await phone.runUntil(at('08:16'));
  await phone.press(shown()[0], LATER);
  await phone.runUntil(at('08:20'));
  await replica.commit(['A', 'B', 'C'].map((name) => tick(name)));
  await checkReminders();
  await phone.runUntil(at('12:00'));
  expect(heardAt()).toEqual([at('08:00'), at('08:15')].map(Date.parse));
});

test('a button pressed after midnight ticks the evening before', async () => {
  await start([task('m', 'Melatonin', { slot: 'evening', reminderTimes: ['00:30'] })]);
  await phone.runUntil(at('00:31', '2027-01-07'));
  await phone.press(shown()[0], DONE);
  expect([await ticks(), await ticks('2027-01-07')]).toMatchObject([[{ taskId: 'm' }], []]);
});

test('a routine’s time reminds of an assigned task, and the follow-up can be turned off', async () => {
  await start([task('d3', 'Vitamin D3', { source: 'assigned' })]);
  await changeProfile(replica, { morningReminder: '07:30', remindOnce: true });
  await checkReminders();
  await phone.runUntil(at('12:00'));
  expect(phone.heard).toMatchObject([{ body: 'Vitamin D3', at: Date.parse(at('07:30')) }]);
});

test('an alarm that runs late still comes when the app next runs, with what is open', async () => {
  await start(three);
  jest.setSystemTime(new Date(at('08:05')));
  await replica.commit([tick('B')]);
  await checkReminders();
  await phone.runUntil(at('08:20'));
  expect(phone.heard.map(namesOf)).toEqual([['A', 'C']]);
});

const firstSoundings = () => phone.heard.filter(({ title }) => title.startsWith('Your ') && !title.includes('paused'));

if (isAndroid) {
  test.each([
    ['well before its time never sounds', '07:30', []],
    ['just before its time is withdrawn, and not followed up', '07:50', ['08:00']],
  ])('a dose ticked on another phone %s', async (_outcome, time, heard) => {
    await start([three[0]]);
    await syncLoop.syncNow();
    await phone.runUntil(at(time));
    const fields = { completedAt: [-5 * 3600, '-05:00'], status: 'done' };
    const changes = [{ collection: 'completions', ...toTable([{ id: `A:${TODAY}`, stamp: Date.now(), fields }]) }];
    const reply = { cursor: 'a.1.b.0', more: false, restarted: false, refused: [], changes };
    jest.mocked(fetch).mockImplementation(async () => serverReply({ ...reply, now: Date.now() }));
    await phone.runUntil(at('12:00'));
    expect([shown(), heardAt()]).toEqual([[], heard.map((each) => Date.parse(at(each)))]);
  });

  test('12 a day for 60 days, with the app never opened: each is shown, and never more than 20 at once', async () => {
    await start(twelve);
    await phone.runUntil(Date.parse(at('07:00')) + 60 * DAY_MS);
    expect(new Set(firstSoundings().map(({ id }) => id)).size).toBe(720);
    expect(phone.heard).toHaveLength(2 * 720);
    expect(phone.mostShown).toBeLessThanOrEqual(20);
    expect(shown()).toEqual([]);
  }, 120_000);

  test('after days switched off, only that day’s reminders are left, though the missed ones crowded them out', async () => {
    await start(twelve);
    await phone.restartAt(at('12:10', '2027-01-09'));
    expect(shown().map(({ data }) => data.date)).toEqual(Array(5).fill('2027-01-09'));
    await phone.runUntil(at('13:00', '2027-01-09'));
    expect(phone.heard.at(-1).id).toBe('2027-01-09T13:00');
  });
} else {
  test('12 a day for 60 days, with one button pressed every third day: each is shown', async () => {
    await start(twelve);
    for (let day = 1; day <= 60; day++) {
      await phone.runUntil(Date.parse(at('19:00')) + (day - 1) * DAY_MS + MINUTE_MS);
      if (day % 3 === 0) await phone.press(shown().at(-1), DONE);
      expect(phone.pending.size).toBeLessThan(64);
    }
    expect(new Set(firstSoundings().map(({ id }) => id)).size).toBe(720);
    expect(phone.heard.filter(({ title }) => title.includes('paused'))).toEqual([]);
  }, 120_000);

  test('left alone for 60 days, it asks four times over a week to be opened, from the first that is missed', async () => {
    await start(twelve);
    await phone.runUntil(Date.parse(at('07:00')) + 60 * DAY_MS);
    const requests = phone.heard.filter(({ title }) => title.includes('paused')).map((each) => each.at);
    expect(requests).toHaveLength(4);
    expect(requests[0] - firstSoundings().at(-1).at).toBe(60 * MINUTE_MS);
    expect(requests[3] - requests[0]).toBeGreaterThan(5 * DAY_MS);
  });
}
