// Pictures of the browser build for the README and the patient's manual, from the sample patient on a fixed day.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/chromium';
import { samplePatient } from '../e2e/sweep/patients';
import { see, tab, take } from '../e2e/sweep/steps';
import { startTestServer } from '../server/test/support/testServer';

const pathTo = (relative: string): string => fileURLToPath(new URL(`../${relative}`, import.meta.url));

/** Each picture's name, and the steps that lead to it from the one before. */
const PICTURES = {
  today: [see('Fasting window')],
  'task-options': ['Options for Magnesium', see('Reason for skipping')],
  'add-reading': ['Close', 'Glucose', see(/\d mg\/dL$/)],
  meal: ['Back', 'Meal', see('Meal type')],
  progress: ['Back', tab('Progress'), see('12 weeks')],
  history: ['Whole history', see('Wednesday, Mar 10')],
  readings: ['Back', 'All readings', see('Median')],
};

const server = await startTestServer({ webRoot: pathTo('dist/web/') });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    permissions: ['notifications'],
  });
  await samplePatient({ page, server, now: '2027-03-12T19:10:00-05:00' });
  for (const [name, steps] of Object.entries(PICTURES)) {
    for (const step of steps) await take(step, { page, server });
    await page.evaluate("document.querySelectorAll('div').forEach((node) => (node.scrollTop = 0))");
    // Lists and charts draw once they have been measured.
    await page.waitForTimeout(1000);
    await page.screenshot({ path: pathTo(`docs/screenshots/${name}.png`) });
    console.log(`docs/screenshots/${name}.png`);
  }
} finally {
  await browser.close();
  await server.stop();
}
