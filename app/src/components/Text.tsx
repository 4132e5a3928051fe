import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { colors, typeScale, type ColorName, type TextVariant } from '../constants/theme';
import { textLength } from '../device/textSize';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  heading?: 1 | 2 | 3;
  /** Caps growth with the system's text size, where the room cannot grow. */
  maxScale?: number;
}

export const variantStyle = (variant: TextVariant, maxScale?: number): TextStyle => {
  const { family, size, lineHeight } = typeScale[variant];
  return { fontFamily: family, fontSize: textLength(size, maxScale), lineHeight: textLength(lineHeight, maxScale) };
};

const Text = ({
  variant = 'body',
  color = 'text',
  centered,
  heading,
  maxScale,
  style,
  'aria-live': live,
  ...rest
}: TextProps): ReactElement => (
  <NativeText
    {...(heading && { role: 'heading', 'aria-level': heading })}
    // On a phone only a View understands `aria-live`.
    accessibilityLiveRegion={live === 'off' ? 'none' : live}
    maxFontSizeMultiplier={maxScale}
    style={[
      styles.text,
      maxScale === undefined ? variantStyles[variant] : variantStyle(variant, maxScale),
      colorStyles[color],
      centered && styles.centered,
      style,
    ]}
    {...rest}
  />
);

const sheetOf = <Name extends string>(
  names: Record<Name, unknown>,
  styleOf: (name: Name) => TextStyle,
): Record<string, TextStyle> =>
  StyleSheet.create(Object.fromEntries((Object.keys(names) as Name[]).map((name) => [name, styleOf(name)])));

const variantStyles = sheetOf(typeScale, (variant) => variantStyle(variant));
const colorStyles = sheetOf(colors, (name) => ({ color: colors[name] }));
const styles = StyleSheet.create({
  // Without it a browser lets a long word push its neighbours out of the row.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});

export default Text;
