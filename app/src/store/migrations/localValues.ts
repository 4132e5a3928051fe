import type { Migration } from './types';

const LOCAL = 'local/';

/** Reports are now files, so their copies go, unread: one can hold 70 million characters. Drafts get a list of their names. */
export const localValues: Migration = async ({ keys, write }) => {
  for (const key of keys.filter((each) => each.startsWith(`${LOCAL}report/`))) {
    await write(key, null);
  }
  const drafts = keys.filter((key) => key.startsWith(`${LOCAL}journal-draft/`)).map((key) => key.slice(LOCAL.length));
  if (drafts.length > 0) {
    await write(`${LOCAL}journal-drafts`, [['value', drafts]]);
  }
};
