/// <reference lib="dom.asynciterable" />
import { newId } from './ids';
import type { OpenFile } from './media.types';

const FOLDERS = ['uploads', 'reports'] as const;

const folder = async (name: (typeof FOLDERS)[number] = 'uploads'): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

const writeWhole = async (directory: FileSystemDirectoryHandle, name: string, content: Blob): Promise<void> => {
  const file = await directory.getFileHandle(name, { create: true });
  try {
    await content.stream().pipeTo(await file.createWritable());
  } catch (error) {
    await directory.removeEntry(name);
    throw error;
  }
};

const fileNamed = async (name: string): Promise<File> => (await (await folder()).getFileHandle(name)).getFile();

// The picked files behind the object URLs, which a content security policy may not let `fetch` read.
const held = new Map<string, Blob>();

export const holdBlob = (blob: Blob): string => {
  const uri = URL.createObjectURL(blob);
  held.set(uri, blob);
  return uri;
};

export const heldBlob = (uri: string): Blob => {
  const blob = held.get(uri);
  if (!blob) {
    throw new Error('The file was discarded');
  }
  return blob;
};

export const discardFile = async (uri: string): Promise<void> => {
  held.delete(uri);
  URL.revokeObjectURL(uri);
};

export const keepFile = async (uri: string): Promise<string> => {
  const name = newId();
  await writeWhole(await folder(), name, heldBlob(uri));
  return name;
};

export const keptFileUri = async (name: string): Promise<string> => URL.createObjectURL(await fileNamed(name));

export const openKeptFile = async (name: string): Promise<OpenFile> => {
  const file = await fileNamed(name);
  return { size: file.size, read: (start, end) => file.slice(start, end), close: () => undefined };
};

export const removeKeptFile = async (name: string): Promise<void> => (await folder()).removeEntry(name);

/** `keepFile` made a copy, so the form still has its own. */
export const giveBackFile = (name: string, _uri: string): Promise<void> => removeKeptFile(name);

export const readKeptReport = async (name: string): Promise<Uint8Array | undefined> => {
  const file = await (await (await folder('reports')).getFileHandle(name, { create: true })).getFile();
  // A file stays empty until the whole of it is written.
  return file.size > 0 ? new Uint8Array(await file.arrayBuffer()) : undefined;
};

export const keepReport = async (name: string, bytes: Uint8Array): Promise<void> =>
  writeWhole(await folder('reports'), name, new Blob([bytes as BlobPart]));

export const removeReportsBesides = async (names: readonly string[]): Promise<void> => {
  const reports = await folder('reports');
  for await (const name of reports.keys()) {
    if (!names.includes(name)) await reports.removeEntry(name);
  }
};

export const removeAllKeptFiles = async (): Promise<void> => {
  for (const name of FOLDERS) {
    await folder(name);
    await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
  }
};
