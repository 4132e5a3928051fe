import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  stage: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  play: { padding: space.md, borderRadius: radii.pill, backgroundColor: colors.actionFill },
});
