// Gestures need no root in a browser, so the sign-in form loads without their library.
export { View as GestureRoot } from 'react-native';
