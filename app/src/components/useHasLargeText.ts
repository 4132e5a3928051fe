import { useWindowDimensions } from 'react-native';
import { sizes, space } from '../constants/theme';
import { useTextScale } from '../device/textSize';

const FEWEST_LETTERS = 27;

/** The width between the gutters, and a generous width for one letter of a label at the reader's text size. */
export const useLineRoom = (): { line: number; letter: number } => ({
  line: Math.min(useWindowDimensions().width, sizes.column) - 2 * space.gutter,
  letter: 9 * useTextScale(),
});

/** True when a line holds so few letters that a row should drop its ornaments or stack its parts. */
export const useHasLargeText = (): boolean => {
  const { line, letter } = useLineRoom();
  return line / letter < FEWEST_LETTERS;
};
