import { DEFAULT_TARGETS } from '@protocol/core/records';
import { newEpoch } from '../server/src/records/feeds';
import { saving } from '../server/src/records/recordStore';
import { taskVersion } from '../server/test/support/records';
import { button, expectAccessible } from './steps/controls';
import { expect, signIn, test } from './support/fixtures';

const assigned = (title, from, changes) =>
  saving('tasks', taskVersion(title, from, { source: 'assigned', kind: 'supplement', title, ...changes }));

test('a plan that a restore took back in time is shown old beside new', async ({ page, server }) => {
  const { email, records } = await server.signIn();
  await records.writeAll('server', [
    assigned('Zinc', '2026-01-05', { dose: '15 mg' }),
    assigned('Magnesium', '2026-01-05', { dose: '400 mg' }),
    assigned('Zinc', '2026-01-06', { dose: '15 mg', active: false }),
    assigned('Magnesium', '2026-01-06', { dose: '200 mg' }),
    saving('targets', { ...DEFAULT_TARGETS, id: 'current', higherRisk: true }),
  ]);
  await signIn(page, server, email);
  await page
    .getByRole('heading', { name: /morning/i })
    .or(page.getByText('Magnesium'))
    .first()
    .waitFor();

  const { db } = server.services;
  await db.deleteFrom('records').where('id', 'in', ['Zinc:2026-01-06', 'Magnesium:2026-01-06', 'current']).execute();
  await db.updateTable('feeds').set({ epoch: newEpoch() }).execute();
  await page.reload();

  const title = page.getByText('Please check your plan with your clinic').first();
  await expect(title).toBeVisible();
  for (const line of ['Before: Not in your plan', 'Now: 15 mg, Morning, Daily', 'Before: 200 mg, Morning, Daily']) {
    await expect(page.getByText(line)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'I will ask my clinic').click();
  await expect(page.getByText('Before: Not in your plan')).toBeHidden();
});
