import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { androidNeeds } from './androidNeeds';
import { readAndroidProject } from './androidProject';
import { linkedLibraries, linkingProblems } from './autolinking';
import { bytecodeSize, makeReleaseBundle } from './bundle';
import { runCodegen } from './codegen';
import { iosNeeds } from './iosNeeds';
import { readIosProject } from './iosProject';
import { unmetNeeds } from './needs';
import { prepareTour, runTour, type Tour } from './tour';
import type { Platform } from './workspace';

async function declarationProblems(platform: Platform, libraries: string[]): Promise<string[]> {
  return platform === 'android'
    ? unmetNeeds(androidNeeds, await readAndroidProject(), libraries)
    : unmetNeeds(iosNeeds, readIosProject(), libraries);
}

async function checkPlatform(platform: Platform, outputFolder: string, tour: Tour): Promise<string> {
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
  const [bytes, screens] = await Promise.all([bytecodeSize(bundle), runTour(tour, platform, bundle.file)]);
  const megabytes = (bytes / 1e6).toFixed(1);
  return `${megabytes} MB of bytecode, ${linked.size} libraries linked, ${generatedFiles} files generated, ${screens} screens opened`;
}

async function report(platform: Platform, outputFolder: string, tour: Tour): Promise<void> {
  try {
    console.log(`${platform}: passed (${await checkPlatform(platform, outputFolder, tour)})`);
  } catch (error) {
    console.error(`${platform}: FAILED\n${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

console.log('Bundling, checking and running the phone app. No native code is compiled.');
const scratchFolder = await mkdtemp(join(tmpdir(), 'check-native-'));
const tour = await prepareTour(scratchFolder);
await Promise.all([report('android', scratchFolder, tour), report('ios', scratchFolder, tour)]);
await rm(scratchFolder, { recursive: true });
