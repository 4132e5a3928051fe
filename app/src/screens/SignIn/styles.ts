import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../constants/theme';

export const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  mark: { padding: space.lg, marginBottom: space.xs, borderRadius: radii.capsule, backgroundColor: tones.info.fill },
});
