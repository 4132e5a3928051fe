import { button, expectAccessible, field, offlineBadge, openSettings } from './steps/controls';
import { addTask, task, tick } from './steps/day';
import { expect, signIn, test } from './support/fixtures';

const DAY_MS = 86_400_000;

const enterCode = async (page, server, email) => {
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codeFor(email));
  await button(page, 'Sign in').click();
};

/** Leaves one unsent task on a device whose session has run out, at the sign-in form. */
const expireWithUnsentTask = async (page, server) => {
  const email = await signIn(page, server);
  await button(page, 'Add task').waitFor();
  server.advanceClock(200 * DAY_MS);
  await addTask(page, 'Walk');
  await button(page, 'Sign in again').click();
  return email;
};

test('a wrong code is refused, and a new one can be sent after 30 s', async ({ page, server }) => {
  const email = 'ann@example.com';
  await page.clock.install();
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codeFor(email) === '000000' ? '111111' : '000000');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeDisabled();

  await page.clock.fastForward(30_000);
  server.advanceClock(30_000);
  await button(page, 'Resend code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeDisabled();
  await enterCode(page, server, email);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('an expired session keeps its queue for the same address', async ({ page, server }) => {
  const email = await expireWithUnsentTask(page, server);
  await button(page, 'Send code').click();
  await enterCode(page, server, email);
  await expect(task(page, 'Walk')).toBeVisible();
  await expect(button(page, 'Sign in again')).toBeHidden();
  server.advanceClock(31_000);
  const patient = await server.signIn(email);
  await expect.poll(async () => (await patient.call('GET', '/tasks')).body.items).toMatchObject([{ title: 'Walk' }]);
});

test('signing in as someone else asks before it erases unsent changes', async ({ page, server }) => {
  await expireWithUnsentTask(page, server);
  await field(page, 'E-mail').fill('bob@example.com');
  await button(page, 'Send code').click();
  await expect(page.getByRole('dialog')).toContainText('1 change');
  await button(page, 'Erase and continue').click();
  await enterCode(page, server, 'bob@example.com');
  await expect(page.getByText('No tasks yet — add your first task.')).toBeVisible();
});

test('a refused change shows its reason, and can be sent again or discarded', async ({ page, server }) => {
  await signIn(page, server);
  await addTask(page, 'Walk');
  await addTask(page, 'Read');
  // To a server whose clock is behind, today's ticks lie in the future.
  await page.context().setOffline(true);
  await tick(page, 'Walk');
  await tick(page, 'Read');
  server.advanceClock(-3 * DAY_MS);
  await page.context().setOffline(false);
  await expect(page.getByText('2 changes could not be synced')).toBeVisible();
  await button(page, 'Review').click();
  const walk = page.getByRole('group', { name: /Ticked task Walk/ });
  await expect(walk).toContainText(/Reason: \S+/);
  await expectAccessible(page);

  server.advanceClock(3 * DAY_MS);
  await button(walk, 'Try again').click();
  await expect(walk).toBeHidden();
  await button(page, 'Discard').click();
  await button(page, 'Discard change').click();
  await expect(page.getByText('No changes need your attention.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(task(page, 'Walk')).toBeChecked();
  await expect(task(page, 'Read')).not.toBeChecked();
});

test('signing out while offline asks first, since there would be no way back in', async ({ page, context, server }) => {
  await signIn(page, server);
  await openSettings(page);
  await context.setOffline(true);
  await offlineBadge(page).waitFor();
  await button(page, 'Sign out').click();
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('a second tab waits until the first is closed', async ({ page, context, server }) => {
  await signIn(page, server);
  await addTask(page, 'Walk');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(task(second, 'Walk')).toBeVisible();
});
