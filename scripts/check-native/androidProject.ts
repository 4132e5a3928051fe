import { readFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseStringPromise } from 'xml2js';
import { appFolder } from './workspace';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string>;
  children: XmlElement[];
}

interface ParsedElement {
  '#name': string;
  $?: Record<string, string>;
  $$?: ParsedElement[];
}

export interface AndroidProject {
  /** The manifest of a release build, before libraries add to it. */
  manifest: XmlElement;
  extractionRules: XmlElement;
  buildScript: string;
  rootBuildScript: string;
  mainActivity: string;
  resourceFiles: string[];
}

const androidFolder = join(appFolder, 'android');

function readText(file: string): string {
  return readFileSync(join(androidFolder, file), 'utf8');
}

function toElement(parsed: ParsedElement): XmlElement {
  return { tag: parsed['#name'], attributes: parsed.$ ?? {}, children: (parsed.$$ ?? []).map(toElement) };
}

async function readXml(file: string): Promise<XmlElement> {
  const options = { explicitRoot: false, explicitChildren: true, preserveChildrenOrder: true };
  return toElement((await parseStringPromise(readText(file), options)) as ParsedElement);
}

export async function readAndroidProject(): Promise<AndroidProject> {
  const resources = readdirSync(join(androidFolder, 'app/src/main/res'), { recursive: true, encoding: 'utf8' });
  return {
    manifest: await readXml('app/src/main/AndroidManifest.xml'),
    extractionRules: await readXml('app/src/main/res/xml/data_extraction_rules.xml'),
    buildScript: readText('app/build.gradle'),
    rootBuildScript: readText('build.gradle'),
    mainActivity: readText('app/src/main/java/org/patientprotocol/app/MainActivity.kt'),
    resourceFiles: resources.map((file) => basename(file)),
  };
}

/** Whether an element lies at a path such as `application/service` with these attributes. */
export function hasElement(root: XmlElement, path: string, attributes: Record<string, string>): boolean {
  return path
    .split('/')
    .reduce((parents, tag) => parents.flatMap(({ children }) => children.filter((child) => child.tag === tag)), [root])
    .filter((element) => element.attributes['tools:node'] !== 'remove')
    .some((element) => Object.entries(attributes).every(([name, value]) => element.attributes[name] === value));
}
