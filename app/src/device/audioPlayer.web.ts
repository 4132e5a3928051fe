import { JUMP_SECONDS, type AudioPlayer } from './playback.types';

const audio = new Audio();

export const audioPlayer: AudioPlayer = {
  start: ({ url, title, startSeconds }, onStatus) => {
    audio.onplay = audio.onpause = (): void => onStatus({ isPlaying: !audio.paused });
    audio.ontimeupdate = (): void => onStatus({ seconds: Math.floor(audio.currentTime) });
    audio.ondurationchange = (): void => onStatus(Number.isFinite(audio.duration) ? { length: audio.duration } : {});
    audio.onended = (): void => onStatus({ seconds: 0 });
    audio.onerror = (): void => onStatus({ isPlaying: false, hasFailed: true });
    const { mediaSession } = navigator;
    mediaSession.metadata = new MediaMetadata({ title });
    mediaSession.setActionHandler('play', () => void audioPlayer.play());
    mediaSession.setActionHandler('pause', () => void audioPlayer.pause());
    mediaSession.setActionHandler('seekforward', () => void audioPlayer.seekBy(JUMP_SECONDS));
    mediaSession.setActionHandler('seekbackward', () => void audioPlayer.seekBy(-JUMP_SECONDS));
    audio.src = url;
    audio.currentTime = startSeconds;
    return audio.play();
  },
  play: () => audio.play(),
  pause: async () => audio.pause(),
  seekBy: async (seconds) => {
    audio.currentTime += seconds;
  },
  stop: async () => {
    audio.onplay = audio.onpause = audio.ontimeupdate = audio.ondurationchange = audio.onended = audio.onerror = null;
    audio.removeAttribute('src');
    audio.load();
    navigator.mediaSession.metadata = null;
    for (const action of ['play', 'pause', 'seekforward', 'seekbackward'] as const) {
      navigator.mediaSession.setActionHandler(action, null);
    }
  },
};
