import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const APP = join(import.meta.dirname, '../..');
const FOLDER = join(APP, 'node_modules/.cache/fonts');
const iconFile = (path: string): string =>
  createRequire(import.meta.url).resolve(`@react-native-vector-icons/material-design-icons/${path}`);

/** Latin letters, punctuation and signs. `page.css` names the same ranges, and the whole font for the rest. */
const COMMON_RANGES = [
  [0x20, 0x17f],
  [0x2000, 0x206f],
  [0x2190, 0x22ff],
];

const COMMON_LETTERS = COMMON_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

/** Every icon whose name stands in quotes in the source, so a name must not be put together at run time. */
const usedIcons = async (): Promise<Record<string, number>> => {
  const all = JSON.parse(await readFile(iconFile('glyphmaps/MaterialDesignIcons.json'), 'utf8')) as object;
  const paths = (await readdir(join(APP, 'src'), { recursive: true })).filter((path) => /\.tsx?$/.test(path));
  const sources = await Promise.all(paths.map((path) => readFile(join(APP, 'src', path), 'utf8')));
  const quoted = new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
};

const trim = async (file: string, name: string, text: string): Promise<void> =>
  writeFile(join(FOLDER, `${name}.woff2`), await subsetFont(await readFile(file), text, { targetFormat: 'woff2' }));

/** Ships only the icons in use, and the common letters of the typeface ahead of the others. */
export const trimmedFonts = (): Plugin => {
  let icons: Record<string, number>;
  return {
    name: 'trimmed-fonts',
    config: () => ({ resolve: { alias: [{ find: /^trimmed-fonts/, replacement: FOLDER }] } }),
    async buildStart(): Promise<void> {
      icons = await usedIcons();
      await mkdir(FOLDER, { recursive: true });
      await trim(iconFile('fonts/MaterialDesignIcons.ttf'), 'icons', String.fromCodePoint(...Object.values(icons)));
      for (const name of ['Inter-Regular', 'Inter-SemiBold', 'Inter-Bold']) {
        await trim(join(APP, `assets/fonts/${name}.ttf`), name, COMMON_LETTERS);
      }
    },
    load: (id) => (id.endsWith('glyphmaps/MaterialDesignIcons.json') ? JSON.stringify(icons) : null),
  };
};
