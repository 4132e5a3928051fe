import { isSameValue } from '@protocol/core/sync';
import { useState } from 'react';
import { call, readAll, reload } from '../api';

type Fields = Record<string, unknown>;

const differs = (a: unknown, b: unknown): boolean => !isSameValue(a || undefined, b || undefined);

const refuse = (what: string): never => {
  const message = `Someone else ${what} meanwhile, so nothing was saved. Close this form, and look again`;
  // The reload takes a removed record's form away, so the page says it too.
  reload(message);
  throw new Error(message);
};

/**
 * Gives a form's id and its way to save. Only what was changed in the form is laid over the record as it now stands,
 * so another desk's change stays. `record` is what the form opens with: nothing, defaults or a stored record.
 */
export const useRecordSaver = (
  path: string,
  record?: object,
): { id: string; saveRecord: (fields: Fields) => Promise<void> } => {
  const [opened] = useState<Fields>({ ...record });
  const [id] = useState(() => (opened.id as string | undefined) ?? crypto.randomUUID());
  const saveRecord = async (fields: Fields): Promise<void> => {
    const current = record && (await readAll<Fields>(path)).find((each) => each.id === id);
    if (opened.updatedAt && !current) {
      refuse('removed this');
    }
    const changed = Object.keys(fields).filter((field) => !current || differs(fields[field], opened[field]));
    const isOverlap = (field: string): boolean =>
      differs(current?.[field], opened[field]) && differs(current?.[field], fields[field]);
    if (current && changed.some(isOverlap)) {
      refuse('changed the same field');
    }
    const changes = Object.fromEntries(changed.map((field) => [field, fields[field]]));
    // The server stamps it, so that it stands.
    await call('PUT', `${path}/${id}`, { ...current, ...changes, updatedAt: undefined });
  };
  return { id, saveRecord };
};
