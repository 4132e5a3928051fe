import { LIMITS } from '../records';

export const ATTACHED_COLLECTIONS = ['meals', 'journal-entries'] as const;
export type AttachedCollection = (typeof ATTACHED_COLLECTIONS)[number];

export const attachmentId = (collection: AttachedCollection, recordId: string): string => `${collection}:${recordId}`;

/** The server's words for a patient whose photos and videos have reached the quota. */
export const NO_ROOM = 'This account has used its 50 GB. Delete some videos first';

export type VideoProblem = 'unreadable' | 'tooLong' | 'tooLarge';

/** Judged in whole seconds, as a phone's gallery shows the length. */
export const videoProblem = (seconds: number, bytes: number): VideoProblem | undefined => {
  if (!Number.isFinite(seconds) || seconds <= 0) {
    return 'unreadable';
  }
  if (Math.round(seconds) > LIMITS.videoSeconds) {
    return 'tooLong';
  }
  return bytes > LIMITS.videoBytes ? 'tooLarge' : undefined;
};
