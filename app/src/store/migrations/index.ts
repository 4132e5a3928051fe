import { inBatches, nameOfKey, TextFiles, type KeyValueStorage } from '../textFiles';
import { localValues } from './localValues';
import { namedFields } from './namedFields';
import type { Migration, StoreToMigrate } from './types';

/** The first leads from format 1 to 2. A released one never changes, so none imports code that may. */
const MIGRATIONS: Migration[] = [namedFields, localValues];

export const STORE_FORMAT = MIGRATIONS.length + 1;

// A migration writes beside the old pages. One write to the account then makes it count, and the pages are moved.
const STAGED = 'staged/';
const REMOVED = 'null';
const KEYS_AT_ONCE = 20;

interface Label {
  format: number;
  /** What is left to do with the staged pages. */
  next?: 'move' | 'clear';
}

const readLabel = async (storage: KeyValueStorage): Promise<Label | undefined> => {
  const { account } = await storage.getMany(['account']);
  return account ? (JSON.parse(account) as [string, Label][])[0]?.[1] : undefined;
};

const writeLabel = (storage: KeyValueStorage, label: Label): Promise<void> =>
  storage.setMany({ account: JSON.stringify([['value', label]]) });

const removeKeys = async (storage: KeyValueStorage, keys: readonly string[]): Promise<void> => {
  for (const batch of inBatches(keys)) {
    await storage.removeMany(batch);
  }
};

const stagedKeys = async (storage: KeyValueStorage): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(STAGED));

const stage = async (storage: KeyValueStorage, migration: Migration): Promise<void> => {
  await removeKeys(storage, await stagedKeys(storage));
  const texts = new TextFiles(storage);
  const store: StoreToMigrate = {
    keys: await texts.names(),
    read: async (key) => JSON.parse((await texts.read([key])).get(key) ?? '[]'),
    write: (key, page) => texts.write(new Map([[STAGED + key, JSON.stringify(page)]])),
  };
  await migration(store);
};

/** It can be cut short and run again: the staged pages go only once all are in place and the label says so. */
const moveStaged = async (storage: KeyValueStorage, label: Label): Promise<void> => {
  const staged = await stagedKeys(storage);
  const replaced = new Set(staged.map((key) => key.slice(STAGED.length)));
  const old = (await storage.getAllKeys()).filter((key) => replaced.has(nameOfKey(key)));
  await removeKeys(storage, old);
  for (const batch of inBatches(staged, KEYS_AT_ONCE)) {
    const values = Object.entries(await storage.getMany(batch)).filter(([, value]) => value !== REMOVED);
    await storage.setMany(
      Object.fromEntries(values.map(([key, value]) => [key.slice(STAGED.length), value as string])),
    );
  }
  await writeLabel(storage, { ...label, next: 'clear' });
};

/** All or nothing, wherever the app is killed. False if the store is of a later format. */
export const migrate = async (storage: KeyValueStorage): Promise<boolean> => {
  for (let label = await readLabel(storage); label; label = await readLabel(storage)) {
    const migration = MIGRATIONS[label.format - 1];
    if (label.format > STORE_FORMAT) {
      return false;
    } else if (label.next === 'move') {
      await moveStaged(storage, label);
    } else if (label.next === 'clear') {
      await removeKeys(storage, await stagedKeys(storage));
      await writeLabel(storage, { ...label, next: undefined });
    } else if (migration) {
      await stage(storage, migration);
      await writeLabel(storage, { ...label, format: label.format + 1, next: 'move' });
    } else {
      break;
    }
  }
  return true;
};
