import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export type Platform = 'android' | 'ios';

export const appFolder = fileURLToPath(new URL('../../app', import.meta.url));

const requireFromApp = createRequire(join(appFolder, 'package.json'));

export function packageFolder(name: string): string {
  return dirname(requireFromApp.resolve(`${name}/package.json`));
}

/** Runs a tool in app/ and gives its standard output. A failure carries all that the tool printed. */
export function runTool(command: string, args: string[], settings: Record<string, string> = {}): Promise<string> {
  const options = { cwd: appFolder, env: { ...process.env, ...settings }, maxBuffer: 64 * 1024 * 1024 };
  return new Promise((resolve, reject) => {
    execFile(command, args, options, (error, stdout) =>
      error ? reject(new Error(`${error.message}\n${stdout}`)) : resolve(stdout),
    );
  });
}

export function runScript(
  packageName: string,
  script: string,
  args: string[],
  settings?: Record<string, string>,
): Promise<string> {
  return runTool(process.execPath, [join(packageFolder(packageName), script), ...args], settings);
}
