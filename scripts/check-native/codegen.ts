import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { appFolder, runScript, type Platform } from './workspace';

/** Generates the native interfaces of every library's specs, and gives the number of source files. */
export async function runCodegen(platform: Platform, outputFolder: string): Promise<number> {
  const folder = join(outputFolder, `${platform}-codegen`);
  const args = ['--path', appFolder, '--targetPlatform', platform, '--outputPath', folder];
  await runScript('react-native', 'scripts/generate-codegen-artifacts.js', args);

  const sources = (await readdir(folder, { recursive: true })).filter((file) => /\.(h|cpp|mm|java)$/.test(file));
  if (sources.length === 0) {
    throw new Error('Codegen wrote no source files');
  }
  return sources.length;
}
