import { Platform } from 'react-native';

export const { Event } = jest.requireActual('../../node_modules/react-native-track-player/src/constants/Event');

// The real values come from the native module.
export const Capability = { Play: 1, Pause: 2, SeekTo: 3, JumpForward: 4, JumpBackward: 5 };

const calls = ['setupPlayer', 'updateOptions', 'seekTo', 'seekBy'];

let track: object | undefined;
let playWhenReady = false;

export default {
  ...Object.fromEntries(calls.map((name) => [name, jest.fn(async () => {})])),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  load: jest.fn(async (loaded: object) => void (track = loaded)),
  play: jest.fn(async () => void (playWhenReady = true)),
  pause: jest.fn(async () => void (playWhenReady = false)),
  getActiveTrack: async () => track,
  getPlayWhenReady: async () => playWhenReady,
  reset: jest.fn(async () => {
    playWhenReady = false;
    // Android lets playback stop before it empties the queue, and takes other calls meanwhile.
    if (Platform.OS === 'android') await new Promise((resolve) => setTimeout(resolve, 300));
    track = undefined;
  }),
};
