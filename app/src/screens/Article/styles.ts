import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
