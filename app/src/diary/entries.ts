import { clockTimeOf, dateOf, livedTimeOf, type LivedTime, type LocalDate } from '@protocol/core/calendar';
import { PROFILE_ID, type JournalEntry } from '@protocol/core/records';
import { readLivedNow } from '../account/profile';
import { newId } from '../device/ids';
import { RecordGoneError, replica } from '../store';
import { takeTurns } from '../utils/takeTurns';
import { uploads } from './uploads';

export type Writing = Pick<JournalEntry, 'title' | 'body' | 'mood'>;

/** Unsaved writing. Only what differs from `opened` was typed, so a draft undoes nothing that changed meanwhile. */
export interface Draft extends Writing {
  opened?: Writing;
  /** The earlier day that a new entry was started on. */
  date?: LocalDate;
}

export interface Clip {
  uri: string;
  durationSec: number;
}

/** Now, or this time of day on an earlier date. */
const momentOn = async (date: LocalDate | undefined): Promise<LivedTime> => {
  const now = await readLivedNow(replica);
  const profile = await replica.find('profile', PROFILE_ID);
  return profile && date && date < dateOf(now) ? livedTimeOf({ date, time: clockTimeOf(now) }, profile.timezone) : now;
};

export const addTextEntry = async (id: string, writing: Writing, date?: LocalDate): Promise<void> =>
  replica.save('journal-entries', { id, kind: 'text', createdAt: await momentOn(date), ...writing });

export const addVideoEntry = (id: string, title: string, { uri, durationSec }: Clip): Promise<void> =>
  uploads.put('journal-entries', id, uri, async () =>
    replica.save('journal-entries', { id, kind: 'video', createdAt: await readLivedNow(replica), title, durationSec }),
  );

/** For an entry whose video was lost or refused. */
export const attachVideo = (entry: JournalEntry, title: string, { uri, durationSec }: Clip): Promise<void> =>
  uploads.put('journal-entries', entry.id, uri, () =>
    replica.edit('journal-entries', entry, { ...entry, title, durationSec }),
  );

/** If the entry was deleted meanwhile it stays so, and anything that was typed is kept as a marked copy. */
export const changeEntry = async (
  entry: JournalEntry,
  opened: Writing,
  writing: Writing,
): Promise<'saved' | 'copied'> => {
  try {
    await replica.edit('journal-entries', { id: entry.id, ...opened }, writing);
    return 'saved';
  } catch (error) {
    if (!(error instanceof RecordGoneError) || (writing.title === opened.title && writing.body === opened.body)) {
      throw error;
    }
    await replica.save('journal-entries', {
      ...writing,
      id: newId(),
      createdAt: entry.createdAt,
      kind: 'text',
      isCopy: true,
    });
    return 'copied';
  }
};

export const draftName = (entryId: string | undefined): string => `journal-draft/${entryId ?? 'new'}`;

/** The names of the drafts, since local values cannot be listed. */
const DRAFTS = 'journal-drafts';

const readDraftNames = async (): Promise<string[]> => (await replica.getLocal<string[]>(DRAFTS)) ?? [];

const inTurn = takeTurns();

/** Undefined removes the draft. One that cannot be stored is still on screen, and Save reports the problem. */
export const keepDraft = (entryId: string | undefined, draft: Draft | undefined): Promise<void> =>
  inTurn(async () => {
    const [name, names] = [draftName(entryId), await readDraftNames()];
    await replica.setLocal(name, draft);
    if (names.includes(name) !== Boolean(draft)) {
      await replica.setLocal(DRAFTS, draft ? [...names, name] : names.filter((each) => each !== name));
    }
  }).catch(() => undefined);

export const countDrafts = async (): Promise<number> => {
  const drafts = await Promise.all((await inTurn(readDraftNames)).map((name) => replica.getLocal<Draft>(name)));
  return drafts.filter((draft) => draft?.title.trim() || draft?.body?.trim()).length;
};

export const deleteEntry = async (id: string): Promise<void> => {
  await replica.remove('journal-entries', id);
  await Promise.all([uploads.cancel('journal-entries', id), keepDraft(id, undefined)]);
};
