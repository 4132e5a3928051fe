import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

// Held outside any screen, since one that opens under a keyboard that is already up gets no event.
const useReportedHeight = create<number>(() => 0);

// Android reports only once the keyboard has moved.
const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${moment}Show`, (event) => useReportedHeight.setState(event.endCoordinates.height));
Keyboard.addListener(`keyboard${moment}Hide`, () => useReportedHeight.setState(0));

/** How much of the window's foot the keyboard covers. Drawn edge to edge, Android's window no longer shrinks for it. */
export const useKeyboardHeight = (): number => {
  const height = useReportedHeight();
  const { bottom } = useSafeAreaInsets();
  // Android leaves its navigation bar out of the height, while iOS includes the home bar.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
};
