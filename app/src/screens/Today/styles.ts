import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  quickAdd: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  quickButton: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  stripe: { alignSelf: 'stretch', width: 6, backgroundColor: colors.outline },
  stripeDone: { backgroundColor: colors.good },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
