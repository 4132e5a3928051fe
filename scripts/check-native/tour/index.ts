import { readFile, writeFile } from 'node:fs/promises';
import { SourceMap } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'tsdown';
import { compileWithHermes } from '../bundle';
import { runTool, type Platform } from '../workspace';
import { prepareSamplePhone, ZONE, type SamplePhone } from './samplePhone';
import type { Outcome, Scene } from './scene';

export interface Tour {
  phone: SamplePhone;
  /** The code of inside/, as one script that runs before the bundle. */
  script: string;
}

const here = (file: string): string => fileURLToPath(new URL(file, import.meta.url));

export async function prepareTour(outputFolder: string): Promise<Tour> {
  const outDir = join(outputFolder, 'tour');
  const entry = here('inside/index.ts');
  await build({
    config: false,
    entry,
    outDir,
    format: 'iife',
    platform: 'neutral',
    target: 'es2020',
    logLevel: 'error',
  });
  return { script: await readFile(join(outDir, 'index.iife.js'), 'utf8'), phone: await prepareSamplePhone() };
}

/** Metro numbers the modules in the order in which it writes them, from the entry file on. */
function moduleIdsOf(sources: string[]): Scene['moduleIds'] {
  const paths = sources.map((source) => source.replaceAll('\\', '/'));
  const modules = paths.slice(paths.findIndex((path) => path.endsWith('/app/index.js')));
  return Object.fromEntries(
    modules.flatMap((path, id) => (path.includes('/app/src/') ? [[path.split('/app/src/').at(-1), id]] : [])),
  );
}

function withSourceLines(fault: string, map: SourceMap, linesBefore: number): string {
  return fault.replace(/[^\s(]*\.tour\.js:(\d+):(\d+)/g, (_place, line: string, column: string) => {
    const origin = Number(line) > linesBefore ? map.findOrigin(Number(line) - linesBefore, Number(column)) : {};
    return 'fileName' in origin ? `${origin.fileName}:${origin.lineNumber}` : 'the tour';
  });
}

/** Hermes gets what a phone gives it: the bytecode of React Native's own compiler, and a queue for promises. */
async function runInEngine(file: string): Promise<string> {
  const settings = { TZ: ZONE, LC_ALL: 'en_US.UTF-8' };
  return process.env.HERMES
    ? runTool(process.env.HERMES, ['-Xmicrotask-queue', await compileWithHermes(file)], settings)
    : runTool(process.execPath, [here('bareEngine.mjs'), file], settings);
}

/** Starts the bundle twice, each time in a new engine, and gives the number of screens that opened. */
export async function runTour({ phone, script }: Tour, platform: Platform, bundleFile: string): Promise<number> {
  const code = await readFile(bundleFile, 'utf8');
  const map = JSON.parse(await readFile(`${bundleFile}.map`, 'utf8'));
  const file = join(dirname(bundleFile), `${platform}.tour.js`);

  const startApp = async (start: Scene['start'], kept: Scene['kept']): Promise<Outcome> => {
    const scene: Scene = { ...phone, platform, start, kept, moduleIds: moduleIdsOf(map.sources) };
    const before = `var SCENE = JSON.parse(${JSON.stringify(JSON.stringify(scene))});\n${script}\n`;
    await writeFile(file, before + code);
    const explain = (text: string): Error =>
      new Error(withSourceLines(text, new SourceMap(map), before.split('\n').length - 1));
    const printed = await runInEngine(file).catch((error: Error) => {
      throw explain(error.message);
    });
    if (!printed.trim()) {
      throw new Error('The tour waited for something that never came');
    }
    const outcome: Outcome = JSON.parse(printed.trim().split('\n').at(-1) as string);
    if (outcome.faults.length > 0) {
      throw explain(outcome.faults.join('\n\n'));
    }
    return outcome;
  };

  const opened = await startApp('icon', phone.kept);
  const woken = await startApp('reminder', opened.kept);
  return new Set([...opened.screens, ...woken.screens]).size;
}
