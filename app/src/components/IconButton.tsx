import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, type ColorName } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

const IconButton = ({ icon, label, color = 'action', filled, ...press }: IconButtonProps): ReactElement => (
  <Tappable aria-label={label} {...press} style={[styles.button, filled && styles.filled]}>
    <Icon name={icon} size={26} color={colors[color]} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  filled: { backgroundColor: colors.raised },
});

export default IconButton;
