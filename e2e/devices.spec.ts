import { dateAt, livedTimeAt, MINUTE_MS } from '@protocol/core/calendar';
import { countSensorValues } from '@protocol/core/sensor';
import { saving } from '../server/src/records/recordStore';
import { connect, startStandIns } from '../server/test/support/wearables';
import { glucosePoint } from '../server/test/support/wearables/googleStandIn';
import { button, expectAccessible, openTab } from './steps/controls';
import { test as base, expect, signIn, VISIBLE_REQUESTS } from './support/fixtures';

const test = base.extend({
  // Playwright reads a fixture's needs from this pattern, so it must name one.
  standIns: async ({ browserName: _browserName }, provide) => {
    const standIns = await startStandIns();
    const day = dateAt(Date.now() - 24 * 60 * MINUTE_MS, 'America/New_York');
    standIns.fitbit.data.steps = { [day]: 6543 };
    standIns.oura.data.daily_activity = [{ day, steps: 6543 }];
    standIns.oura.data.daily_readiness = [{ day, score: 82 }];
    standIns.oura.data.sleep = [
      {
        day,
        bedtime_start: `${day}T00:10:00-05:00`,
        type: 'long_sleep',
        total_sleep_duration: 26_700,
        lowest_heart_rate: 54,
      },
    ];
    await provide(standIns);
    await standIns.stop();
  },
  environment: ({ standIns }, provide) => provide(standIns.environment),
});

const openDevices = async (page, server) => {
  const email = await signIn(page, server);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Devices/ }).click();
  return email;
};

const connectOnScreen = async (page, name) => {
  await button(page, `Connect ${name}`).click();
  await expect(page.getByText('6,543')).toBeVisible({ timeout: 20_000 });
};

for (const [provider, name] of [
  ['fitbit', 'Fitbit'],
  ['oura', 'Oura Ring'],
]) {
  test(`${name}: connect, sync and disconnect`, async ({ page, server, standIns }) => {
    const { records } = await server.signIn(await openDevices(page, server));
    await connectOnScreen(page, name);
    await expect(page.getByText(/^Last sync/)).toBeVisible();
    await button(page, 'Sync now').click();
    await expect(page.getByText(/You can sync again at/)).toBeVisible();
    await expectAccessible(page);
    await button(page, `Disconnect ${name}`).click();
    await button(page, 'Disconnect').click();
    await button(page, provider === 'oura' ? 'Remove figures' : 'Keep figures').click();
    await expect(button(page, `Connect ${name}`)).toBeVisible();
    expect(standIns[provider].revocations).toBe(1);
    expect(await records.all('wearable-days')).toHaveLength(provider === 'oura' ? 0 : 1);
  });
}

test('acceptance check 11: an expired Oura link shows Reconnect and makes no duplicates', async ({
  page,
  server,
  standIns,
}) => {
  const { records } = await server.signIn(await openDevices(page, server));
  await connectOnScreen(page, 'Oura Ring');
  const stored = await records.all('wearable-days');
  standIns.oura.killGrants();
  server.advanceClock(16 * MINUTE_MS);
  await button(page, 'Sync now').click();
  await expect(button(page, 'Reconnect')).toBeVisible();
  expect(await records.all('wearable-days')).toEqual(stored);

  server.advanceClock(16 * MINUTE_MS);
  await button(page, 'Reconnect').click();
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await expect(button(page, 'Reconnect')).toHaveCount(0);
  expect(await records.all('wearable-days')).toEqual(stored);
});

test('a second device is told when its figures will come, and they come by themselves', async ({
  page,
  server,
  standIns,
}) => {
  standIns.oura.data.daily_activity.push({ day: dateAt(Date.now(), 'America/New_York'), steps: 321 });
  await page.clock.install();
  await openDevices(page, server);
  await connectOnScreen(page, 'Fitbit');
  await button(page, 'Connect Oura Ring').click();
  const notice = page.getByTestId('screen-Devices').getByText(/Oura Ring is connected.*will come at \d+:\d\d/);
  await expect(notice).toBeVisible();
  server.advanceClock(17 * MINUTE_MS);
  await page.clock.fastForward(17 * MINUTE_MS);
  await expect(page.getByText('321', { exact: true })).toBeVisible({ timeout: 20_000 });
  await expect(page.getByText('7 h 25 min')).toBeVisible();
  await expect(notice).toBeHidden();
});

test.describe('when linking', () => {
  test.use(VISIBLE_REQUESTS);

  test('an exchange of 13 s is waited for', async ({ page, server }) => {
    await page.clock.install();
    await openDevices(page, server);
    await page.route('**/devices/oura/complete', async (route) => {
      await page.clock.fastForward(13_000);
      await route.continue();
    });
    const reply = page.waitForResponse('**/devices/oura/complete');
    await connectOnScreen(page, 'Oura Ring');
    expect((await reply).ok()).toBe(true);
  });

  test('a lost reply is not reported as a failure', async ({ page, server }) => {
    await openDevices(page, server);
    await page.route('**/devices/oura/complete', async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    });
    await connectOnScreen(page, 'Oura Ring');
    await expect(page.getByText(/could not reach the server/)).toHaveCount(0);
  });
});

test('declining on the consent page connects nothing and says so', async ({ page, server, standIns }) => {
  standIns.oura.declines = true;
  await openDevices(page, server);
  await button(page, 'Connect Oura Ring').click();
  await expect(page.getByText(/Nothing was connected/)).toBeVisible();
});

test('a finger-stick reading is still listed among 90 days of five-minute glucose', async ({
  page,
  server,
  standIns,
}) => {
  const patient = await server.signIn();
  const measuredAt = livedTimeAt(Date.now() - 600 * MINUTE_MS, 'America/New_York');
  await patient.records.writeAll('patient', [
    saving('readings', { id: 'stick', type: 'glucose', unit: 'mg/dL', value: 123, measuredAt }),
  ]);
  standIns.fitbit.data['blood-glucose'] = Array.from({ length: 90 * 288 }, (_, index) =>
    glucosePoint(`sensor-${index}`, new Date(Date.now() - index * 5 * MINUTE_MS).toISOString(), 95),
  );
  await connect(patient, 'fitbit');
  await signIn(page, server, patient.email);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Devices/ }).click();
  await expect(page.getByText(/^Last sync/)).toBeVisible({ timeout: 90_000 });
  expect(countSensorValues(await patient.records.all('sensor-days'))).toBeGreaterThan(25_000);
  await openTab(page, 'Today');
  await button(page, 'Glucose').click();
  await expect(page.getByText('123 mg/dL').last()).toBeVisible();
  await expect(page.getByText('95 mg/dL')).toHaveCount(0);
});
