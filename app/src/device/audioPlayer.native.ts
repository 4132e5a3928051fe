import TrackPlayer, { Capability, Event } from 'react-native-track-player';
import { JUMP_SECONDS, type AudioPlayer, type AudioStatus } from './playback.types';

let report: ((change: Partial<AudioStatus>) => void) | undefined;
let isSetUp = false;

/** Answers the lock screen and the headphones. The library runs it even when no screen is showing. */
export const playbackService = async (): Promise<void> => {
  TrackPlayer.addEventListener(Event.RemotePlay, () => void TrackPlayer.play());
  TrackPlayer.addEventListener(Event.RemotePause, () => void TrackPlayer.pause());
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => void TrackPlayer.seekTo(position));
  TrackPlayer.addEventListener(Event.RemoteJumpForward, () => void TrackPlayer.seekBy(JUMP_SECONDS));
  TrackPlayer.addEventListener(Event.RemoteJumpBackward, () => void TrackPlayer.seekBy(-JUMP_SECONDS));
};

const setUp = async (): Promise<void> => {
  await TrackPlayer.setupPlayer({ autoHandleInterruptions: true });
  isSetUp = true;
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) =>
    report?.({ isPlaying: playWhenReady }),
  );
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) => report?.({ seconds: position }));
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => report?.({ isPlaying: false }));
  TrackPlayer.addEventListener(Event.PlaybackError, () => report?.({ isPlaying: false, hasFailed: true }));
  await TrackPlayer.updateOptions({
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.SeekTo,
      Capability.JumpForward,
      Capability.JumpBackward,
    ],
    forwardJumpInterval: JUMP_SECONDS,
    backwardJumpInterval: JUMP_SECONDS,
    progressUpdateEventInterval: 1,
  });
};

export const audioPlayer: AudioPlayer = {
  start: async ({ url, title, startSeconds }, onStatus) => {
    if (!isSetUp) await setUp();
    await TrackPlayer.load({ url, title });
    await TrackPlayer.seekTo(startSeconds);
    report = onStatus;
    await TrackPlayer.play();
    onStatus({ isPlaying: true });
  },
  play: () => TrackPlayer.play(),
  pause: () => TrackPlayer.pause(),
  seekBy: (seconds) => TrackPlayer.seekBy(seconds),
  stop: async () => {
    report = undefined;
    if (isSetUp) await TrackPlayer.reset();
  },
};
