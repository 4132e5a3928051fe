import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, tones, type Tone } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

const Pill = ({ label, tone = 'neutral', icon, maxScale, style }: PillProps): ReactElement => (
  <View style={[styles.pill, { backgroundColor: tones[tone].fill }, style]}>
    {icon && <Icon name={icon} size={16} color={tones[tone].text} />}
    <Text variant="captionStrong" maxScale={maxScale} style={[styles.label, { color: tones[tone].text }]}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});

export default Pill;
