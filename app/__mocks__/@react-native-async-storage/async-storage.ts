// The library's own in-memory storage.
module.exports = jest.requireActual('@react-native-async-storage/async-storage/jest');
