export const { Event } = jest.requireActual('../../node_modules/react-native-track-player/src/constants/Event');

// The real values come from the native module.
export const Capability = { Play: 1, Pause: 2, SeekTo: 3, JumpForward: 4, JumpBackward: 5 };

const calls = ['setupPlayer', 'updateOptions', 'load', 'play', 'pause', 'seekTo', 'seekBy', 'reset'];

export default {
  ...Object.fromEntries(calls.map((name) => [name, jest.fn(async () => {})])),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
};
