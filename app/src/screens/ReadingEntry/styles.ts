import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  group: { gap: space.md },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  facts: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  factWords: { flexShrink: 1 },
});
