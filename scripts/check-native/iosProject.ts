import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import { appFolder } from './workspace';

export interface IosProject {
  /** Info.plist as a release build ships it. */
  info: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  appDelegate: string;
  podfile: string;
  xcodeProject: string;
  /** Files that the Xcode project names and that do not exist. */
  missingFiles: string[];
  /** The fonts in app/assets/fonts. */
  fonts: string[];
  swiftFiles: string[];
}

const iosFolder = join(appFolder, 'ios');

function readText(file: string): string {
  return readFileSync(join(iosFolder, file), 'utf8');
}

function readPlist(file: string): Record<string, unknown> {
  return plist.parse(readText(file)) as Record<string, unknown>;
}

function filesIn(folder: string, extension: string): string[] {
  return readdirSync(folder).filter((file) => file.endsWith(extension));
}

export function readIosProject(): IosProject {
  const xcodeProject = readText('PatientProtocol.xcodeproj/project.pbxproj');
  const references = [
    ...xcodeProject.matchAll(/isa = PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g),
  ]
    .map(([, path]) => path ?? '')
    // `pod install` adds references to the files that it generates.
    .filter((path) => !/Pods|ExpoModulesProvider/.test(path));
  return {
    info: readPlist('PatientProtocol/Info.plist'),
    entitlements: readPlist('PatientProtocol/PatientProtocol.entitlements'),
    appDelegate: readText('PatientProtocol/AppDelegate.swift'),
    podfile: readText('Podfile'),
    xcodeProject,
    missingFiles: references.filter((path) => !existsSync(join(iosFolder, path))).map((path) => basename(path)),
    fonts: filesIn(join(appFolder, 'assets/fonts'), '.ttf'),
    swiftFiles: filesIn(join(iosFolder, 'PatientProtocol'), '.swift'),
  };
}
