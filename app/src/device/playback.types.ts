export const JUMP_SECONDS = 15;

export interface Recording {
  url: string;
  title: string;
  startSeconds: number;
}

export interface AudioStatus {
  isPlaying: boolean;
  seconds: number;
  /** In seconds; 0 while it is not known. */
  length: number;
  hasFailed: boolean;
}

/** Audio that goes on in the background, with lock-screen controls. */
export interface AudioPlayer {
  start: (recording: Recording, onStatus: (change: Partial<AudioStatus>) => void) => Promise<void>;
  play: () => Promise<void>;
  pause: () => Promise<void>;
  seekBy: (seconds: number) => Promise<void>;
  stop: () => Promise<void>;
}

export interface BackgroundVideoProps extends Recording {
  /** At the end it reports 0, the place to go on from. */
  onProgress: (seconds: number) => void;
  onError: () => void;
}
