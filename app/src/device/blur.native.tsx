import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

/** Fills its parent with dark glass. Android's blur redraws on every frame, so it gets a solid grey. */
export const GlassBackground = (): ReactElement =>
  Platform.OS === 'ios' ? (
    <BlurView
      style={StyleSheet.absoluteFill}
      blurType="thickMaterialDark"
      reducedTransparencyFallbackColor={colors.raised}
    />
  ) : (
    <View style={[StyleSheet.absoluteFill, styles.solid]} />
  );

const styles = StyleSheet.create({ solid: { backgroundColor: colors.raised } });
