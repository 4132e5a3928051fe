import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, motion, opacities } from '../constants/theme';
import { formatPercent } from '../locales/format';
import Text from './Text';

const Arc = Animated.createAnimatedComponent(Circle);
const GLOW_WIDTH = 8;

interface RingProps {
  /** 0 to 100, or null when there is nothing to measure. */
  percent: number | null;
  /** What a screen reader says in place of the picture. */
  label: string;
  size?: number;
  color?: string;
  /** Replaces the percentage in the middle. */
  children?: ReactNode;
}

const Ring = ({ percent, label, size = 96, color = colors.cyan, children }: RingProps): ReactElement => {
  const stroke = Math.round(size / 12);
  const centre = size / 2;
  const radius = (size - stroke - GLOW_WIDTH) / 2;
  const length = 2 * Math.PI * radius;

  // Reanimated jumps to the end when the system asks for reduced motion.
  const filled = useSharedValue(0);
  useEffect(() => {
    filled.set(withTiming((percent ?? 0) / 100, { duration: motion.ringMs, easing: Easing.out(Easing.cubic) }));
  }, [filled, percent]);
  const sweep = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - filled.get()) }));

  const circle = { cx: centre, cy: centre, r: radius, fill: 'none' };
  const arc = { ...circle, stroke: color, strokeDasharray: [length, length], strokeLinecap: 'round' as const };
  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} strokeWidth={stroke} />
          {!!percent && (
            <Arc {...arc} animatedProps={sweep} strokeWidth={stroke + GLOW_WIDTH} opacity={opacities.glow} />
          )}
          {!!percent && <Arc {...arc} animatedProps={sweep} strokeWidth={stroke} />}
        </Svg>
      </View>
      {children ?? (
        <Text
          variant={size >= 160 ? 'hero' : size >= 112 ? 'figure' : size >= 88 ? 'strong' : 'captionStrong'}
          maxScale={1.1}
        >
          {formatPercent(percent)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default Ring;
