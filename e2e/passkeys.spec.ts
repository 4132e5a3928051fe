import { button, expectAccessible, field, openTab } from './steps/controls';
import { addTask, task } from './steps/day';
import { addPasskey, attachAuthenticator, openPasskeys, signOutFromPasskeys } from './steps/passkeys';
import { expect, signIn, test } from './support/fixtures';

const DAY_MS = 86_400_000;

const atLocalhost = (server) => ({ ...server, url: server.url.replace('127.0.0.1', 'localhost') });
const today = (page) => page.getByRole('tab', { name: 'Today' });

test('a passkey is added, signs in, and is refused once removed', async ({ page, server }) => {
  const device = await attachAuthenticator(page);
  const email = await signIn(page, atLocalhost(server));
  await addPasskey(page);
  expect(await device.credentials()).toMatchObject([{ rpId: 'localhost', isResidentCredential: true }]);
  await button(page, 'Add a passkey').click();
  await expect(page.getByText(/already has a passkey/)).toBeVisible();
  await signOutFromPasskeys(page);

  await button(page, 'Use a passkey').click();
  await openPasskeys(page);
  await expect(page.getByText(/^Last used/)).toBeVisible();
  expect(server.mails.map(({ to }) => to)).toEqual([email]);
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Remove passkey: Web browser/ }).click();
  await button(page, 'Remove passkey').click();
  await expect(page.getByText('You have no passkey yet.')).toBeVisible();
  await signOutFromPasskeys(page);

  await button(page, 'Use a passkey').click();
  await expect(page.getByText(/It may have been removed/)).toBeVisible();
  await expectAccessible(page);
  await expect(today(page)).toHaveCount(0);
});

test('a prompt that is turned down changes nothing, and can be tried again', async ({ page, server }) => {
  const device = await attachAuthenticator(page);
  await signIn(page, atLocalhost(server));
  await openPasskeys(page);
  await device.setAgrees(false);
  await button(page, 'Add a passkey').click();
  await expect(page.getByText(/^No passkey was added/)).toBeVisible();
  await expect(page.getByText('You have no passkey yet.')).toBeVisible();
  await device.setAgrees(true);
  await button(page, 'Add a passkey').click();
  await page.getByText('Not used yet').waitFor();
  await signOutFromPasskeys(page);

  await field(page, 'E-mail').fill('half@typed');
  await device.setAgrees(false);
  await button(page, 'Use a passkey').click();
  await expect(page.getByText(/^No passkey was used/)).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('half@typed');
  await device.setAgrees(true);
  await button(page, 'Use a passkey').click();
  await expect(today(page)).toBeVisible();
});

test("someone else's passkey asks before it erases unsent changes", async ({ page, server }) => {
  await attachAuthenticator(page);
  await signIn(page, atLocalhost(server));
  await addPasskey(page);
  await signOutFromPasskeys(page);
  await field(page, 'E-mail').waitFor();
  await signIn(page, atLocalhost(server));
  await button(page, 'Add task').waitFor();
  server.advanceClock(200 * DAY_MS);
  await addTask(page, 'Walk');
  await button(page, 'Sign in again').click();
  await button(page, 'Use a passkey').click();
  await expect(page.getByRole('dialog')).toContainText('1 change');
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await expect(task(page, 'Walk')).toBeVisible();
});

test('a passkey renews an expired session, and its queue is sent', async ({ page, server }) => {
  await attachAuthenticator(page);
  const email = await signIn(page, atLocalhost(server));
  await addPasskey(page);
  await openTab(page, 'Today');
  server.advanceClock(200 * DAY_MS);
  await addTask(page, 'Walk');
  await button(page, 'Sign in again').click();
  await button(page, 'Use a passkey').click();
  await expect(task(page, 'Walk')).toBeVisible();
  const { records } = await server.signIn(email);
  await expect.poll(() => records.all('tasks')).toMatchObject([{ title: 'Walk' }]);
});

test('at 127.0.0.1 both screens name the address where passkeys work', async ({ page, server }) => {
  const advice = page.getByText(`open ${atLocalhost(server).url} instead`);
  await page.goto('/');
  await button(page, 'Use a passkey').click();
  await expect(advice).toBeVisible();
  await signIn(page, server);
  await openPasskeys(page);
  await expect(advice).toBeVisible();
  await expect(button(page, 'Add a passkey')).toHaveCount(0);
});
