import { useWindowDimensions, type TextStyle } from 'react-native';

/** A length that follows the reader's text size. Phones scale text themselves, capped by `maxFontSizeMultiplier`. */
export const textLength: (points: number, maxScale?: number) => TextStyle['fontSize'] = (points) => points;

/** How much larger than usual the reader has made text, for layouts that must change with it. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
