import { countDrafts } from '../../diary/entries';
import { readPending, uploads } from '../../diary/uploads';
import { queries, replica, syncLoop } from '../../store';

const LONGEST_WAIT_MS = 20_000;

export type Unsent = Record<'changes' | 'videos' | 'photos' | 'drafts', number>;

/** Resolves to whether the server answered. A long upload goes on after that. */
export const sendWhatWaits = async (): Promise<boolean> => {
  let [isReached, timer] = [true, undefined as ReturnType<typeof setTimeout> | undefined];
  const sending = async (): Promise<void> => {
    isReached = await syncLoop.syncNow();
    if (isReached) await uploads.flush();
  };
  await Promise.race([sending(), new Promise<void>((resolve) => (timer = setTimeout(resolve, LONGEST_WAIT_MS)))]);
  clearTimeout(timer);
  return isReached;
};

/** What exists only on this device. */
export const countUnsent = async (): Promise<Unsent> => {
  const pending = Object.values(await readPending());
  const files = pending.filter((upload) => upload?.file);
  const photos = files.filter((upload) => upload?.collection === 'meals').length;
  const refused = (await replica.read(queries.refusals)).filter(({ isRetrying }) => !isRetrying);
  return {
    changes: (await replica.read(queries.queued)) + refused.length + pending.length - files.length,
    videos: files.length - photos,
    photos,
    drafts: await countDrafts(),
  };
};
