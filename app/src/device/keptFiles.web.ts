import { newId } from './ids';
import type { OpenFile } from './media.types';

const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('uploads', { create: true });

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
  const file = await (await folder()).getFileHandle(name, { create: true });
  await heldBlob(uri)
    .stream()
    .pipeTo(await file.createWritable());
  return name;
};

export const keptFileUri = async (name: string): Promise<string> => URL.createObjectURL(await fileNamed(name));

export const openKeptFile = async (name: string): Promise<OpenFile> => {
  const file = await fileNamed(name);
  return { size: file.size, read: (start, end) => file.slice(start, end), close: () => undefined };
};

export const removeKeptFile = async (name: string): Promise<void> => (await folder()).removeEntry(name);

export const removeAllKeptFiles = async (): Promise<void> => {
  const { name } = await folder();
  await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
};
