import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1 },
  subscore: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
