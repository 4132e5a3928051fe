import { describe, expect, test } from 'vitest';
import { androidNeeds } from './androidNeeds';
import { readAndroidProject } from './androidProject';
import { linkingProblems } from './autolinking';
import { iosNeeds } from './iosNeeds';
import { readIosProject } from './iosProject';
import { unmetNeeds } from './needs';
import { packageFolder } from './workspace';

describe('Android declarations', () => {
  test('cover every library in the table', async () => {
    expect(unmetNeeds(androidNeeds, await readAndroidProject(), Object.keys(androidNeeds.byLibrary))).toEqual([]);
  });

  test('a missing permission counts only once its library is bundled', async () => {
    const project = await readAndroidProject();
    project.manifest.children = project.manifest.children.filter(
      (child) => child.attributes['android:name'] !== 'android.permission.CAMERA',
    );

    expect(unmetNeeds(androidNeeds, project, [])).toEqual([]);
    expect(unmetNeeds(androidNeeds, project, ['react-native-vision-camera'])).toEqual([
      expect.stringMatching(/^react-native-vision-camera needs .*permission\.CAMERA/),
    ]);
  });

  test('health data in a device transfer is reported', async () => {
    const project = await readAndroidProject();
    project.extractionRules.children = project.extractionRules.children.filter(({ tag }) => tag !== 'device-transfer');

    expect(unmetNeeds(androidNeeds, project, [])).toEqual([expect.stringContaining('device-transfer')]);
  });
});

describe('iOS declarations', () => {
  test('cover every library in the table', () => {
    expect(unmetNeeds(iosNeeds, readIosProject(), Object.keys(iosNeeds.byLibrary))).toEqual([]);
  });

  test('plain HTTP and missing background audio are reported', () => {
    const project = readIosProject();
    project.info.NSAppTransportSecurity = { NSAllowsLocalNetworking: true };
    project.info.UIBackgroundModes = [];

    expect(unmetNeeds(iosNeeds, project, ['react-native-track-player'])).toEqual([
      expect.stringContaining('NSAppTransportSecurity'),
      expect.stringContaining('UIBackgroundModes'),
    ]);
  });
});

test.each(['android', 'ios'] as const)('an unlinked native library is reported on %s', (platform) => {
  const bundled = new Map(['react-native-svg', 'zustand'].map((name) => [name, packageFolder(name)]));

  expect(linkingProblems(platform, bundled, new Set())).toEqual([expect.stringContaining('react-native-svg')]);
  expect(linkingProblems(platform, bundled, new Set(['react-native-svg']))).toEqual([]);
});
