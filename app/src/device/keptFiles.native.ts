import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './ids';
import type { OpenFile } from './media.types';

// The system may empty the cache at any time. Files are known by name, since iOS moves this folder on an update.
const folder = (): Directory => new Directory(Paths.document, 'uploads');

const reportsFolder = (): Directory => new Directory(Paths.document, 'reports');

// On Android only files that lie in the cache can be shared.
const copiesFolder = (): Directory => new Directory(Paths.cache, 'shared');

const removeIfThere = async (entry: File | Directory): Promise<void> => (entry.exists ? entry.delete() : undefined);

/** Moves a file into lasting storage, and returns its name there. */
export const keepFile = async (uri: string): Promise<string> => {
  const source = new File(uri);
  const name = newId() + source.extension;
  folder().create({ idempotent: true });
  await source.move(new File(folder(), name));
  return name;
};

/** Undoes `keepFile`, so that the form which shows the file can try again. */
export const giveBackFile = (name: string, uri: string): Promise<void> => new File(folder(), name).move(new File(uri));

export const keptFileUri = async (name: string): Promise<string> => new File(folder(), name).uri;

export const openKeptFile = async (name: string): Promise<OpenFile> => {
  const file = new File(folder(), name);
  const handle = file.open();
  return {
    size: file.size,
    // `File.slice` would load the whole file.
    read: (start, end) => {
      handle.offset = start;
      return handle.readBytes(end - start);
    },
    close: () => handle.close(),
  };
};

export const removeKeptFile = (name: string): Promise<void> => removeIfThere(new File(folder(), name));

/** Returns the copy's URI. Another app may read it long after it was handed over, so it stays until sign-out. */
export const keepCopy = (name: string, data: string | Uint8Array): string => {
  const file = new File(copiesFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(data);
  return file.uri;
};

export const readKeptReport = async (name: string): Promise<Uint8Array | undefined> => {
  const file = new File(reportsFolder(), name);
  return file.exists ? file.bytes() : undefined;
};

/** It gets its name only once it is whole. */
export const keepReport = async (name: string, bytes: Uint8Array): Promise<void> => {
  const part = new File(reportsFolder(), newId());
  part.create({ intermediates: true });
  try {
    part.write(bytes);
    await part.move(new File(reportsFolder(), name));
  } catch (error) {
    await removeIfThere(part);
    throw error;
  }
};

const entriesOf = (directory: Directory): (File | Directory)[] => (directory.exists ? directory.list() : []);

export const removeReportsBesides = async (names: readonly string[]): Promise<void> => {
  const removed = entriesOf(reportsFolder()).filter(({ name }) => !names.includes(name));
  // Copies that were made to view or share a report do not say which one, and are made again when needed.
  const copies = removed.length > 0 ? entriesOf(copiesFolder()).filter(({ name }) => name.includes('report')) : [];
  [...copies, ...removed].forEach((entry) => entry.delete());
};

export const removeAllKeptFiles = async (): Promise<void> => {
  await Promise.all([folder(), reportsFolder(), copiesFolder()].map(removeIfThere));
};

/** For what the camera or picker gave and nothing needs any more. */
export const discardFile = (uri: string): Promise<void> => removeIfThere(new File(uri));
