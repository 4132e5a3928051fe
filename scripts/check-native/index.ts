import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { androidNeeds } from './androidNeeds';
import { readAndroidProject } from './androidProject';
import { linkedLibraries, linkingProblems } from './autolinking';
import { compileWithHermes, makeReleaseBundle } from './bundle';
import { runCodegen } from './codegen';
import { iosNeeds } from './iosNeeds';
import { readIosProject } from './iosProject';
import { unmetNeeds } from './needs';
import type { Platform } from './workspace';

async function declarationProblems(platform: Platform, libraries: string[]): Promise<string[]> {
  return platform === 'android'
    ? unmetNeeds(androidNeeds, await readAndroidProject(), libraries)
    : unmetNeeds(iosNeeds, readIosProject(), libraries);
}

async function checkPlatform(platform: Platform, outputFolder: string): Promise<string> {
  const linked = await linkedLibraries(platform);
  const generatedFiles = await runCodegen(platform, outputFolder);
  const bundle = await makeReleaseBundle(platform, outputFolder);
  const problems = [
    ...linkingProblems(platform, bundle.libraries, linked),
    ...(await declarationProblems(platform, [...bundle.libraries.keys()])),
  ];
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  const megabytes = ((await compileWithHermes(bundle)) / 1e6).toFixed(1);
  return `${megabytes} MB of bytecode, ${linked.size} libraries linked, ${generatedFiles} files generated`;
}

async function report(platform: Platform, outputFolder: string): Promise<void> {
  try {
    console.log(`${platform}: passed (${await checkPlatform(platform, outputFolder)})`);
  } catch (error) {
    console.error(`${platform}: FAILED\n${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

console.log('Bundling and checking the phone projects. No native code is compiled.');
const scratchFolder = await mkdtemp(join(tmpdir(), 'check-native-'));
await Promise.all([report('android', scratchFolder), report('ios', scratchFolder)]);
await rm(scratchFolder, { recursive: true });
