import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../constants/theme';

export const mediaStyles = StyleSheet.create({
  stack: { gap: space.sm },
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
});
