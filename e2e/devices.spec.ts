import { dateAt, MINUTE_MS } from '@protocol/core/calendar';
import { startStandIns } from '../server/test/support/wearables';
import { button, expectAccessible, openTab } from './steps/controls';
import { test as base, expect, signIn } from './support/fixtures';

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
    await openDevices(page, server);
    await connectOnScreen(page, name);
    await expect(page.getByText(/^Last sync/)).toBeVisible();
    await button(page, 'Sync now').click();
    await expect(page.getByText(/You can sync again at/)).toBeVisible();
    await expectAccessible(page);
    await button(page, `Disconnect ${name}`).click();
    await button(page, 'Disconnect').click();
    await expect(button(page, `Connect ${name}`)).toBeVisible();
    expect(standIns[provider].revocations).toBe(1);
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

test('declining on the consent page connects nothing and says so', async ({ page, server, standIns }) => {
  standIns.oura.declines = true;
  await openDevices(page, server);
  await button(page, 'Connect Oura Ring').click();
  await expect(page.getByText(/Nothing was connected/)).toBeVisible();
});
