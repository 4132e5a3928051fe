import { StyleSheet } from 'react-native';
import { sizes, space } from '../../constants/theme';

export const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  removeButton: { height: sizes.control, justifyContent: 'center' },
  group: { gap: space.lg },
  grow: { flex: 1 },
});
