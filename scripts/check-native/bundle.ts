import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { packageFolder, runScript, runTool, type Platform } from './workspace';

export interface Bundle {
  file: string;
  /** The folder of each npm package that has code in the bundle, by name. */
  libraries: Map<string, string>;
}

// Fixed, because the settings are part of Metro's cache key.
const SERVER_URL = 'https://check-native.example.org';
// One bundle has crash reports and one has none, so that both kinds of build are tried.
const SENTRY_DSN: Record<Platform, string> = { android: '', ios: 'https://key@sentry.example.org/1' };

const hermescByHost: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function librariesOf(sources: string[]): Map<string, string> {
  const libraries = new Map<string, string>();
  for (const source of sources) {
    const [folder, name] = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source.replaceAll('\\', '/')) ?? [];
    if (folder && name) {
      libraries.set(name, folder);
    }
  }
  return libraries;
}

/** Runs the polyfills that precede the first module. Expo's fetch needs this global for forms and streams. */
function definesReadableStream(code: string): boolean {
  const polyfills = code.slice(0, code.indexOf('\n__d('));
  return runInNewContext(`${polyfills};typeof ReadableStream`) === 'function';
}

export async function makeReleaseBundle(platform: Platform, outputFolder: string): Promise<Bundle> {
  const file = join(outputFolder, `${platform}.js`);
  const options = {
    platform,
    'entry-file': 'index.js',
    dev: 'false',
    minify: 'false',
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'assets-dest': join(outputFolder, `${platform}-assets`),
    // Two platforms share the cores.
    'max-workers': String(Math.ceil(availableParallelism() / 2)),
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  await runScript('react-native', 'cli.js', ['bundle', ...args], { SERVER_URL, SENTRY_DSN: SENTRY_DSN[platform] });

  const code = await readFile(file, 'utf8');
  if (!definesReadableStream(code)) {
    throw new Error('The bundle lacks ReadableStream: see getPolyfills in metro.config.js');
  }
  if (!code.includes(SERVER_URL)) {
    throw new Error('SERVER_URL did not reach the bundle');
  }
  const { sources } = JSON.parse(await readFile(`${file}.map`, 'utf8')) as { sources: string[] };
  const browserFile = sources.find((source) => /\.web\.tsx?$/.test(source) && !source.includes('node_modules'));
  if (browserFile) {
    throw new Error(`A browser module is in the bundle: ${browserFile}`);
  }
  return { file, libraries: librariesOf(sources) };
}

/** Compiles as Gradle and Xcode do, and gives the bytecode's file. */
export async function compileWithHermes(file: string, ...flags: string[]): Promise<string> {
  const hermesc = hermescByHost[process.platform];
  if (!hermesc) {
    throw new Error(`React Native ships no hermesc for ${process.platform}`);
  }
  const bytecode = `${file}.hbc`;
  const compiler = join(packageFolder('hermes-compiler'), 'hermesc', hermesc);
  await runTool(compiler, ['-O', '-w', '-emit-binary', ...flags, '-out', bytecode, file]);
  return bytecode;
}

/** In bytes, as released: the source map takes the debug tables out of the bytecode. */
export async function bytecodeSize({ file }: Bundle): Promise<number> {
  return (await stat(await compileWithHermes(file, '-output-source-map'))).size;
}
