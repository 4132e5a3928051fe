import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { runScript, type Platform } from './workspace';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

interface ExpoModules {
  modules: { packageName: string }[];
}

async function askAutolinking<Reply>(command: string, platform: string): Promise<Reply> {
  return JSON.parse(await runScript('expo', 'bin/autolinking', [command, '--json', '--platform', platform])) as Reply;
}

/** The packages that Gradle or CocoaPods would link, from the same commands that they run. */
export async function linkedLibraries(platform: Platform): Promise<Set<string>> {
  const [reactNative, expo] = await Promise.all([
    askAutolinking<ReactNativeConfig>('react-native-config', platform),
    askAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  return new Set([
    ...Object.keys(reactNative.dependencies).filter((name) => reactNative.dependencies[name]?.platforms[platform]),
    ...expo.modules.map((module) => module.packageName),
  ]);
}

function hasNativeCode(folder: string, platform: Platform): boolean {
  if (platform === 'android') {
    return ['build.gradle', 'build.gradle.kts'].some((file) => existsSync(join(folder, 'android', file)));
  }
  return [folder, join(folder, 'ios')].some(
    (place) => existsSync(place) && readdirSync(place).some((file) => file.endsWith('.podspec')),
  );
}

/** A bundled library whose native half is not linked crashes the app when it is first used. */
export function linkingProblems(platform: Platform, bundled: Map<string, string>, linked: Set<string>): string[] {
  return [...bundled]
    .filter(([name, folder]) => name !== 'react-native' && hasNativeCode(folder, platform) && !linked.has(name))
    .map(([name]) => `${name} has native code that is not linked: add it to app/package.json`);
}
