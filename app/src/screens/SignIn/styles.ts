import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../constants/theme';

export const styles = StyleSheet.create({
  // It takes the spare height, which keeps the field next to its button.
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  mark: { padding: space.lg, marginBottom: space.xs, borderRadius: radii.capsule, backgroundColor: tones.info.fill },
});
