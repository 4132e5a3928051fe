import { attachmentId, type AttachedCollection } from '@protocol/core/media';
import { createStore } from 'zustand/vanilla';
import { hasCode } from '../api/apiError';
import { sendPhoto, sendVideo } from '../api/sendFile';
import { giveBackFile, keepFile, openKeptFile, removeKeptFile } from '../device/keptFiles';
import { api, replica, syncLoop } from '../store';
import { takeTurns } from '../utils/takeTurns';

export interface PendingUpload {
  collection: AttachedCollection;
  recordId: string;
  /** The kept file's name. Null stands for removing the server's file. */
  file: string | null;
  uploadUrl?: string;
  /** The server will never take this file, so it is not sent again. */
  isRefused?: boolean;
}

/** By attachment id. */
export type PendingUploads = Record<string, PendingUpload | undefined>;

type UploadFailure = 'failed' | 'refused' | 'full';

export type UploadActivity = { state: 'uploading'; percent: number } | { state: 'failed'; cause: UploadFailure };

export const PENDING_UPLOADS = 'uploads';

const causeOf = (error: unknown): UploadFailure => {
  if (hasCode(error, 'no-room')) {
    return 'full';
  }
  return hasCode(error, 'too-large', 'wrong-type') ? 'refused' : 'failed';
};

export const readPending = async (): Promise<PendingUploads> =>
  (await replica.getLocal<PendingUploads>(PENDING_UPLOADS)) ?? {};

/** Keeps photos and videos on the device until the server has all of each, and sends them one at a time. */
class UploadQueue {
  /** An upload that is pending but not here is waiting for its turn or a connection. */
  readonly activity = createStore<Record<string, UploadActivity | undefined>>(() => ({}));
  private isOn = false;
  private running: Promise<void> | undefined;
  private sending: { key: string; controller: AbortController } | undefined;
  private readonly inTurn = takeTurns();

  start(): void {
    this.isOn = true;
    this.retry();
  }

  async stop(): Promise<void> {
    this.isOn = false;
    this.sending?.controller.abort();
    await this.running;
  }

  /** Stores the file and then its record, or neither. A null `uri` removes the record's file. */
  async put(
    collection: AttachedCollection,
    recordId: string,
    uri: string | null,
    saveRecord: () => Promise<void>,
  ): Promise<void> {
    const file = uri && (await keepFile(uri));
    try {
      await this.replace(attachmentId(collection, recordId), { collection, recordId, file }, saveRecord);
    } catch (error) {
      if (file && uri) await giveBackFile(file, uri);
      throw error;
    }
    this.run();
  }

  /** Tries everything that waits once more, and resolves when that is over. */
  async flush(): Promise<void> {
    this.retry();
    await this.running;
  }

  /** For a deleted record: the server removes its own copy when the delete reaches it. */
  cancel(collection: AttachedCollection, recordId: string): Promise<void> {
    return this.replace(attachmentId(collection, recordId), undefined);
  }

  retry(): void {
    const unfailed = Object.entries(this.activity.getState()).filter(([, each]) => each?.state !== 'failed');
    this.activity.setState(Object.fromEntries(unfailed), true);
    this.run();
  }

  run(): void {
    // If storage cannot be read now, the next sync runs this again.
    this.running ??= this.drain()
      .catch(() => undefined)
      .finally(() => (this.running = undefined));
  }

  private async drain(): Promise<void> {
    for (let next = await this.next(); next; next = await this.next()) {
      // The server takes a file only for a record that it has.
      if (!(await syncLoop.syncNow())) {
        return;
      }
      await this.attempt(next);
    }
  }

  private async next(): Promise<string | undefined> {
    let first: string | undefined;
    for (const [key, upload] of Object.entries(this.isOn ? await this.inTurn(readPending) : {})) {
      if (upload && !(await replica.find(upload.collection, upload.recordId))) {
        await this.replace(key, undefined);
      } else if (!upload?.isRefused && !this.activity.getState()[key]) {
        first ??= key;
      }
    }
    return first;
  }

  private async attempt(key: string): Promise<void> {
    const upload = (await readPending())[key];
    if (!upload || !this.isOn) {
      return;
    }
    const controller = new AbortController();
    this.sending = { key, controller };
    this.activity.setState({ [key]: { state: 'uploading', percent: 0 } });
    try {
      await this.send(key, upload, controller.signal);
      await syncLoop.syncNow();
      await this.edit(key, (held) => (held?.file === upload.file ? undefined : held));
      this.activity.setState({ [key]: undefined });
    } catch (error) {
      const cause = causeOf(error);
      if (cause === 'refused') {
        const mark = (held?: PendingUpload): PendingUpload | undefined =>
          held?.file === upload.file ? { ...held, isRefused: true } : held;
        await this.edit(key, mark).catch(() => undefined);
      }
      this.activity.setState({ [key]: controller.signal.aborted ? undefined : { state: 'failed', cause } });
    } finally {
      this.sending = undefined;
    }
  }

  private async send(key: string, upload: PendingUpload, signal: AbortSignal): Promise<void> {
    const { collection, recordId, uploadUrl } = upload;
    if (!upload.file) {
      return api.request('DELETE', `/media/meals/${encodeURIComponent(recordId)}/photo`);
    }
    const attached = await replica.find('attachments', key);
    const file = await openKeptFile(upload.file);
    // This very video has arrived, and only the last reply was lost.
    if (collection === 'journal-entries' && attached?.bytes === file.size) {
      return file.close();
    }
    const onProgress = (share: number): void =>
      this.activity.setState({ [key]: { state: 'uploading', percent: Math.floor(share * 100) } });
    // Without its address an upload only starts over.
    const onUploadUrl = (url: string): void =>
      void this.edit(key, (held) => held && { ...held, uploadUrl: url }).catch(() => undefined);
    const sendKind = collection === 'meals' ? sendPhoto : sendVideo;
    await api
      .withToken(async (token) =>
        signal.aborted
          ? Promise.reject(new Error('Cancelled'))
          : sendKind({ recordId, file, token, signal, uploadUrl, onUploadUrl, onProgress }),
      )
      .finally(file.close);
  }

  private async replace(
    key: string,
    upload: PendingUpload | undefined,
    alongWith?: () => Promise<void>,
  ): Promise<void> {
    if (this.sending?.key === key) {
      this.sending.controller.abort();
    }
    await this.edit(key, () => upload, alongWith);
    this.activity.setState({ [key]: undefined });
  }

  /** Edits run in turn, and remove the file that they leave unnamed. If `alongWith` fails, the edit is undone. */
  private edit(
    key: string,
    change: (held: PendingUpload | undefined) => PendingUpload | undefined,
    alongWith?: () => Promise<void>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const before = await readPending();
      const { [key]: held, ...others } = before;
      const changed = change(held);
      await replica.setLocal(PENDING_UPLOADS, changed ? { ...others, [key]: changed } : others);
      await alongWith?.().catch(async (error: unknown) => {
        await replica.setLocal(PENDING_UPLOADS, before);
        throw error;
      });
      if (held?.file && held.file !== changed?.file) {
        // One that cannot be removed now goes at sign-out.
        await removeKeptFile(held.file).catch(() => undefined);
      }
    });
  }
}

export const uploads = new UploadQueue();
