import { createContext, useContext, useRef, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../constants/theme';
import { isNewTap, tapOf } from './taps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Made for repeating, like an arrow, so that quick taps all count. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** True inside a row that is swiped aside. A browser ends a mouse drag with a click, which must not open the row. */
export const SwipedAsideContext = createContext(false);

/** In a browser, the space bar works on buttons alone unless it is handled here. */
const spaceBarProps = (onPress: () => void): object => ({
  onKeyDown: (event: { key: string; repeat: boolean; preventDefault: () => void }): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});

/** The base of everything that can be pressed: thumb-sized, dimmed under the finger, and deaf to a second tap. */
const Tappable = ({ role = 'button', style, disabled, onPress, repeats, ...rest }: TappableProps): ReactElement => {
  const isSwipedAside = useContext(SwipedAsideContext);
  const control = useRef(null);
  const press = (event?: GestureResponderEvent): unknown =>
    isSwipedAside || (isNewTap({ ...tapOf(event), control, repeats }) && onPress());
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && spaceBarProps(press))}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Tappable;
