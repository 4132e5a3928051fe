import { createContext, useContext, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities, sizes } from '../constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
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

/** The base of everything that can be pressed: thumb-sized, and dimmed under the finger. */
const Tappable = ({ role = 'button', style, disabled, onPress, ...rest }: TappableProps): ReactElement => {
  const isSwipedAside = useContext(SwipedAsideContext);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => isSwipedAside || onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && spaceBarProps(onPress))}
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
