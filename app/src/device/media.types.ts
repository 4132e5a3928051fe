import type { Ref } from 'react';

export type MediaKind = 'photo' | 'video';

export interface VideoClip {
  uri: string;
  seconds: number;
  /** 0 if it is not known. */
  bytes: number;
}

export type Picked<T> = T | 'cancelled' | 'denied';

export interface OpenFile {
  size: number;
  read: (start: number, end: number) => Blob | Uint8Array<ArrayBuffer>;
  close: () => void;
}

export interface ViewfinderHandle {
  takePhoto: () => Promise<string>;
  /** Resolves when the recording ends: on `stop`, or by itself after `mostSeconds`. */
  record: (mostSeconds: number) => Promise<VideoClip>;
  stop: () => Promise<void>;
}

export interface ViewfinderProps {
  kind: MediaKind;
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface ClipPlayerProps {
  uri: string;
  label: string;
  onError: () => void;
}

export const PHOTO_LONGEST_SIDE = 1600;
export const PHOTO_QUALITY = 0.8;
export const VIDEO_BITS_PER_SECOND = 2_500_000;
