import { button, field, openSettings } from './steps/controls';
import { expect, signIn, test } from './support/fixtures';

test('the search for a zone says that it needs a connection, and works once there is one', async ({
  page,
  server,
  context,
}) => {
  await signIn(page, server);
  await openSettings(page);
  await context.setOffline(true);
  await button(page, /^Time zone/).click();
  await expect(button(page, /^New York.*This device/)).toBeVisible();
  await field(page, 'Search').fill('Seattle');
  await expect(page.getByText('Not available offline')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await button(page, /^Seattle/).click();
  await expect(page.getByText('Your days and reminders now follow Los Angeles time.')).toBeVisible();
});
