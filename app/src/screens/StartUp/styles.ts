import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  fill: { flex: 1 },
});
