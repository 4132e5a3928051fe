import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radii, space, tones, type Tone } from '../constants/theme';
import Tappable from './Tappable';

interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'aria-label' | 'testID'> {
  tone?: Tone;
  /** Makes the whole card a button, so it must then hold no other control. */
  onPress?: () => void;
}

export const cardSurface: ViewStyle = {
  backgroundColor: colors.card,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.cardBorder,
};

export const tinted = (tone: Tone): ViewStyle => ({ backgroundColor: tones[tone].tint, borderColor: tones[tone].fill });

const Card = ({ tone, onPress, style, ...rest }: CardProps): ReactElement => {
  const cardStyle = [styles.card, tone && tinted(tone), style];
  if (onPress) return <Tappable onPress={onPress} style={cardStyle} {...rest} />;
  return <View role={rest['aria-label'] ? 'group' : undefined} style={cardStyle} {...rest} />;
};

const styles = StyleSheet.create({ card: { ...cardSurface, padding: space.lg, gap: space.md } });

export default Card;
