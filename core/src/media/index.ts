import { LIMITS } from '../records';

export const ATTACHED_COLLECTIONS = ['meals', 'journal-entries'] as const;
export type AttachedCollection = (typeof ATTACHED_COLLECTIONS)[number];

export const attachmentId = (collection: AttachedCollection, recordId: string): string => `${collection}:${recordId}`;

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
