import type { ContentItem } from '@protocol/core/records';
import { create } from 'zustand';
import { audioPlayer } from '../device/audioPlayer';
import type { AudioStatus } from '../device/playback.types';
import { session } from '../store';
import { notePlace } from './places';
import { signedUrl } from './useClinicFiles';

interface Listening extends AudioStatus {
  /** The town hall in the mini player. */
  item?: ContentItem;
  /** From the tap until there is sound, or a failure. */
  isStarting: boolean;
}

const IDLE: Listening = {
  item: undefined,
  isStarting: false,
  isPlaying: false,
  seconds: 0,
  length: 0,
  hasFailed: false,
};

export const useListening = create<Listening>(() => IDLE);

useListening.subscribe(({ item, seconds }) => item && notePlace(item.id, seconds));

/** Also the way to go on after a failure, since it signs a fresh address. */
export const listenTo = async (item: ContentItem, startSeconds: number): Promise<void> => {
  const isStillWanted = (): boolean => useListening.getState().item === item;
  useListening.setState({ ...IDLE, item, isStarting: true, seconds: startSeconds, length: item.durationSec ?? 0 });
  try {
    const url = await signedUrl(item.audioUrl ?? item.mediaUrl ?? '');
    if (isStillWanted()) {
      await audioPlayer.start({ url, title: item.title, startSeconds }, (change) => useListening.setState(change));
      // Closed while it was starting, it would play on with no player to stop it.
      if (!useListening.getState().item) await audioPlayer.stop();
    }
  } catch {
    if (isStillWanted()) useListening.setState({ hasFailed: true });
  }
  if (isStillWanted()) useListening.setState({ isStarting: false });
};

export const stopListening = async (): Promise<void> => {
  if (useListening.getState().item) {
    useListening.setState(IDLE);
    await audioPlayer.stop();
  }
};

session.onWipe(stopListening);
