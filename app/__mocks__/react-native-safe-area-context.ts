// The library's own fake, with a fixed frame and no insets.
module.exports = jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default;
