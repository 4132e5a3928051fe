import TrackPlayer, { Capability, Event } from 'react-native-track-player';
import { JUMP_SECONDS, type AudioPlayer, type AudioStatus } from './playback.types';

let report: ((change: Partial<AudioStatus>) => void) | undefined;
let isSetUp = false;
let resetting: Promise<void> | undefined;

const toggle = async (): Promise<void> =>
  (await TrackPlayer.getPlayWhenReady()) ? TrackPlayer.pause() : TrackPlayer.play();

/** Answers the lock screen and the headphones. The library runs it even when no screen is showing. */
export const playbackService = async (): Promise<void> => {
  TrackPlayer.addEventListener(Event.RemotePlay, () => void TrackPlayer.play());
  TrackPlayer.addEventListener(Event.RemotePause, () => void TrackPlayer.pause());
  TrackPlayer.addEventListener(Event.RemotePlayPause, () => void toggle());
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
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position, duration }) =>
    report?.({ seconds: position, ...(duration > 0 && { length: duration }) }),
  );
  // Left at its end, a recording would not answer Play.
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => {
    void TrackPlayer.pause().then(() => TrackPlayer.seekTo(0));
    report?.({ isPlaying: false, seconds: 0 });
  });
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
    // Android ends a reset 300 ms later by emptying the queue, which would take a new recording with it.
    await resetting;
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
    if (!isSetUp) return;
    const reset = TrackPlayer.reset();
    resetting = reset.catch(() => undefined);
    await reset;
  },
};
