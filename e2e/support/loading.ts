import { readdirSync, readFileSync } from 'node:fs';

const routes = readFileSync(new URL('../../app/src/navigation/routes.ts', import.meta.url), 'utf8');
const modules = [...routes.matchAll(/import\('[^']*\/(\w+)'\)/g)].map(([, name]) => name);

/** The file of each screen that the browser build loads on demand. */
export const SCREEN_FILES = readdirSync(new URL('../../dist/web/assets/', import.meta.url)).filter(
  (file) => file.endsWith('.js') && modules.includes(file.split('-')[0]),
);

/** A signed-in app fetches its other screens by itself, in its first seconds. This waits until it has. */
export const screensLoaded = async (page) => {
  await page.waitForFunction(
    (files) => files.every((file) => performance.getEntriesByName(`${location.origin}/assets/${file}`).length > 0),
    SCREEN_FILES,
  );
  await loadScreensNow(page);
};

/** For a test that goes offline sooner after the start than a patient could. */
export const loadScreensNow = (page) =>
  page.evaluate(
    `Promise.allSettled(${JSON.stringify(SCREEN_FILES)}.map((file) => import('/assets/' + file))).then(() => {})`,
  );

export const bytesLoaded = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0);
  });
