// The library's own fake runs worklets on the JavaScript thread, so Reanimated itself runs unfaked.
module.exports = jest.requireActual('react-native-worklets/src/mock');
