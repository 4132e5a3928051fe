import { completion, taskVersion } from '../server/test/support/records';
import { button, expectAccessible, field } from './steps/controls';
import { editTask, goToDate, skip, task, tick } from './steps/day';
import { openToday, setClocks } from './steps/plan';
import { expect, test } from './support/fixtures';

const MONDAY = '2027-01-04';
const wednesday = {
  time: '2027-01-06T09:00:00-05:00',
  tasks: [
    taskVersion('d3', MONDAY, { title: 'Vitamin D3', kind: 'supplement', dose: '1000 IU' }),
    taskVersion('walk', MONDAY, { title: 'Walk', source: 'assigned' }),
    taskVersion('yoga', MONDAY, { title: 'Yoga' }),
    taskVersion('read', MONDAY, { title: 'Read', slot: 'evening' }),
  ],
  ticks: [completion('d3', '2027-01-06', { completedAt: '2027-01-06T07:15:00-05:00' })],
};
const group = (page, name) => page.getByRole('group', { name, exact: true });
const day = (page, name) => page.getByRole('radio', { name });

test('unticking, marking all and skipping can each be undone, and no row moves', async ({ page, server }) => {
  await openToday(page, server, wednesday);
  await expect(task(page, 'Vitamin D3')).toBeInViewport({ ratio: 1 });
  await expect(task(page, 'Walk')).toContainText('Assigned');
  const place = await task(page, 'Yoga').boundingBox();
  await task(page, 'Vitamin D3').click();
  await expect(task(page, 'Vitamin D3')).not.toBeChecked();
  expect(await task(page, 'Yoga').boundingBox()).toEqual(place);
  await button(page, 'Undo').click();
  await expect(task(page, 'Vitamin D3')).toContainText('Done at 7:15');

  await skip(page, 'Walk', 'Icy path');
  await expect(task(page, 'Walk')).toContainText('Skipped: Icy path');
  await button(page, 'Mark all done: Morning').click();
  await expect(group(page, 'Morning')).toContainText('2 of 3');
  await button(page, 'Undo').click();
  await expect(group(page, 'Morning')).toContainText('1 of 3');
  await expect(group(page, 'Wednesday, January 6')).toContainText('25 %');
  await expectAccessible(page);

  await button(page, 'Options for Walk').click();
  await button(page, 'Undo skip').click();
  await expect(task(page, 'Walk')).toContainText('To do');
});

test('other days are reached by tap, arrow, swipe and date; only past ones can be ticked', async ({ page, server }) => {
  await openToday(page, server, wednesday);
  await day(page, 'Tuesday, January 5').click();
  await tick(page, 'Walk');
  await expect(task(page, 'Walk')).toContainText('Done, added Jan 6');
  await expect(day(page, 'Tuesday, January 5, 1 of 4 done, Low')).toBeChecked();

  // The tick may have scrolled this row out of view.
  await task(page, 'Vitamin D3').hover();
  const { y } = await task(page, 'Vitamin D3').boundingBox();
  await page.mouse.move(90, y + 20);
  await page.mouse.down();
  await page.mouse.move(300, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('You are looking at Monday, January 4.')).toBeVisible();
  await expect(day(page, 'Tuesday, January 5, 1 of 4 done')).toBeVisible();
  await expect(day(page, 'Monday, January 4, 0 of 4 done')).toBeChecked();

  await button(page, 'Next week').click();
  await expect(day(page, 'Monday, January 11')).toBeChecked();
  await expect(task(page, 'Walk')).toBeDisabled();
  await goToDate(page, '2025-06-01');
  await expect(page.getByText('You are looking at Sunday, June 1, 2025.')).toBeVisible();
  await button(page, 'Back to today').click();
  await expect(task(page, 'Vitamin D3')).toBeChecked();
});

test('the day rolls over while open, and last night can be ticked until 04:00', async ({ page, server }) => {
  await openToday(page, server, { ...wednesday, time: '2027-01-06T23:50:00-05:00' });
  await expect(task(page, 'Vitamin D3')).toBeChecked();
  await setClocks(page, server, '2027-01-07T00:29:00-05:00');
  await page.clock.fastForward(60_000);
  await tick(group(page, 'Last night'), 'Read');
  await expect(day(page, 'Wednesday, January 6, 2 of 4 done')).toBeVisible();
  await expect(day(page, 'Thursday, January 7, 0 of 4 done')).toBeChecked();

  await setClocks(page, server, '2027-01-07T03:59:30-05:00');
  await page.clock.fastForward(60_000);
  await expect(group(page, 'Last night')).toBeHidden();
});

test('another time zone is offered once, and never imposed', async ({ page, server }) => {
  await openToday(page, server, { ...wednesday, time: '2027-01-06T22:00:00-05:00', zone: 'Europe/Athens' });
  await expect(day(page, 'Thursday, January 7, 0 of 4 done')).toBeChecked();
  await button(page, 'Keep Athens time').click();
  await expect(button(page, 'Use New York time')).toBeHidden();
  await tick(page, 'Walk');
  await page.reload();
  await expect(day(page, 'Thursday, January 7')).toBeChecked();
  await expect(button(page, 'Use New York time')).toBeHidden();
});

test('a new dose starts tomorrow and says so; a task is paused and resumed from the list', async ({ page, server }) => {
  await openToday(page, server, wednesday);
  await editTask(page, 'Vitamin D3');
  await field(page, 'Dose').fill('2000 IU');
  await expect(page.getByText('so the new dose starts tomorrow')).toBeVisible();
  await button(page, 'Save').click();
  await expect(task(page, 'Vitamin D3')).toContainText('1000 IU');
  await day(page, 'Thursday, January 7').click();
  await expect(task(page, 'Vitamin D3')).toContainText('2000 IU');
  await button(page, 'Back to today').click();

  await editTask(page, 'Vitamin D3');
  await button(page, 'Pause task').click();
  await expect(task(page, 'Vitamin D3')).toContainText('Done, not scheduled');
  await expect(group(page, 'Wednesday, January 6')).toContainText('0 of 3 done');
  await button(page, 'All tasks').click();
  await group(page, 'Paused').getByRole('button', { name: 'Vitamin D3' }).click();
  await button(page, 'Resume task').click();
  await expect(group(page, 'Morning').getByRole('button', { name: 'Vitamin D3' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(group(page, 'Wednesday, January 6')).toContainText('1 of 4 done');
  await expect(task(page, 'Vitamin D3')).toContainText('1000 IU');
  await day(page, 'Thursday, January 7').click();
  await expect(task(page, 'Vitamin D3')).toContainText('2000 IU');
});

test('the editor refuses a task past the limit of 200', async ({ page, server }) => {
  const tasks = Array.from({ length: 200 }, (_, index) => taskVersion(`t${index}`, MONDAY, { repeatDays: [0] }));
  await openToday(page, server, { time: wednesday.time, tasks });
  await button(page, 'Add task').click();
  await expect(page.getByText('You can have at most 200 active tasks.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});

for (const [width, percent] of [
  [320, 100],
  [320, 200],
  [390, 140],
  [430, 200],
]) {
  test(`at ${width} wide and ${percent} % text, a status is full size and no tick moves a row`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize({ width, height: 2400 });
    await openToday(page, server, { ...wednesday, time: '2027-01-06T10:48:00-05:00' });
    await page.addStyleTag({ content: `html { font-size: ${percent}% }` });
    await expect(task(page, 'Walk').getByText('To do')).toHaveCSS('font-size', `${(15 * percent) / 100}px`);
    const topOfLast = async () => (await task(page, 'Read').boundingBox()).y;
    await tick(page, 'Yoga');
    const top = await topOfLast();
    for (const title of ['Walk', 'Read']) {
      await tick(page, title);
      expect(await topOfLast()).toBe(top);
    }
  });
}

test('closing the options asks before it drops a typed reason', async ({ page, server }) => {
  await openToday(page, server, wednesday);
  await button(page, 'Options for Walk').click();
  await field(page, 'Reason for skipping').fill('Icy path');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Reason for skipping')).toHaveValue('Icy path');
  await button(page, 'Close').click();
  await button(page, 'Do not skip').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(task(page, 'Walk')).toContainText('To do');
});

test('another day names itself in the title, and gives way to today after a long absence', async ({ page, server }) => {
  await openToday(page, server, wednesday);
  const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await day(page, 'Tuesday, January 5').click();
  await comeBack();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Jan 5');
  await setClocks(page, server, '2027-01-06T09:40:00-05:00');
  await comeBack();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
});

test('a task begun before midnight and saved after it leaves yesterday as it was', async ({ page, server }) => {
  await openToday(page, server, { ...wednesday, time: '2027-01-06T23:50:00-05:00' });
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Stretch');
  await setClocks(page, server, '2027-01-07T00:01:00-05:00');
  await page.clock.fastForward(60_000);
  await button(page, 'Save').click();
  await expect(day(page, 'Thursday, January 7, 0 of 5 done')).toBeChecked();
  await expect(day(page, 'Wednesday, January 6, 1 of 4 done')).toBeVisible();
});
