import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
  group: { gap: space.md },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
