import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import ts from 'typescript';
import { dailyTours } from './sweep/dailyTours';
import { inspect } from './sweep/inspect';
import { layoutFaults } from './sweep/layoutFaults';
import { otherTours } from './sweep/otherTours';
import { newPatient } from './sweep/patients';
import { secondTapFaults } from './sweep/secondTaps';
import { take } from './sweep/steps';
import { findChromium } from './support/chromium';
import { expect, test } from './support/fixtures';

const tours = Object.entries({ ...dailyTours, ...otherTours });

test.use({
  reducedMotion: 'reduce',
  actionTimeout: 15_000,
  environment: { FORUM_URL: 'https://forum.example.com' },
  permissions: ['camera', 'microphone'],
  launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
});

for (const [name, [arrive, ...stops]] of tours) {
  test(`nothing is inaccessible, cut off, covered or tapped twice: ${name}`, async ({ page, server }) => {
    test.slow();
    await arrive({ page, server });
    for (const { where, route, sheet, steps } of stops) {
      await test.step(where, async () => {
        for (const step of steps) await take(step, { page, server });
        const screen = page.getByTestId(`screen-${route}`).filter({ visible: true }).last();
        await expect(screen).toBeVisible();
        await expect(screen.getByText('Loading…')).toHaveCount(0);
        await expect(page.getByRole('dialog')).toHaveCount(sheet ? 1 : 0);
        expect.soft(await inspect(page, sheet ? page.getByRole('dialog') : screen, where)).toEqual([]);
        expect.soft(await secondTapFaults(page, where)).toEqual([]);
      });
    }
  });
}

test('nothing is inaccessible, cut off or covered: a second browser tab', async ({ page, context, server }) => {
  await newPatient({ page, server });
  const second = await context.newPage();
  await second.goto('/');
  await second.getByText('Already open in another tab').waitFor();
  expect(await inspect(second, second, 'StartUp')).toEqual([]);
});

test('the inspection sees each kind of fault', async ({ page, server }) => {
  await newPatient({ page, server });
  await page.getByText('No tasks yet').waitFor();
  await page.setViewportSize({ width: 320, height: 568 });
  for (const [content, fault] of [
    ['h1 { max-width: 30px }', '“Today” is broken across lines'],
    ['h1 { overflow: hidden; max-height: 12px }', '“Today” is cut off'],
    ['[aria-label="Add task"] > div { translate: 0 30px }', '“Add task” spills out of its box'],
    ['[aria-label="All tasks"] { translate: -140px }', '“All tasks” lies on “Today”'],
    ['[role=main] * { padding-bottom: 0 !important }', 'stays under the tab bar'],
  ]) {
    const style = await page.addStyleTag({ content });
    expect(await page.evaluate(layoutFaults)).toContainEqual(expect.stringContaining(fault));
    await style.evaluate((node) => node.remove());
  }
});

const sourcesIn = (folder) => {
  const root = new URL(`../app/src/${folder}/`, import.meta.url);
  return readdirSync(root, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => ({ name: basename(path).split('.')[0], text: readFileSync(new URL(path, root), 'utf8') }));
};

test('the tours reach every route and every sheet', () => {
  const routes = sourcesIn('navigation')
    .flatMap(({ name, text }) => ts.createSourceFile(name, text, ts.ScriptTarget.Latest).statements)
    .flatMap((statement) => (statement.name?.text === 'ScreenParams' ? statement.type.members : []))
    .map((member) => member.name.text);
  // The date wheel's sheet exists only on iOS.
  const sheets = sourcesIn('.')
    .filter(({ name, text }) => /<(Sheet|Modal)\b/.test(text) && !['PickerField', 'Sheet'].includes(name))
    .map(({ name }) => name);
  const stops = tours.flatMap(([, [, ...rest]]) => rest);

  expect(new Set(stops.map(({ route }) => route))).toEqual(new Set(routes));
  expect(new Set(stops.flatMap(({ sheet }) => sheet ?? []))).toEqual(new Set(sheets));
});
