import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { InButtonRowContext } from './ButtonRow';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';
import { InFooterContext, useHasUnfinishedField } from './unfinishedFields';

const LABEL_COLORS = {
  primary: 'text',
  secondary: 'text',
  danger: 'text',
  link: 'action',
  dangerLink: 'danger',
} as const;

/** What a notice, banner or empty state offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers. It should contain the visible label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps): ReactElement => {
  const isInRow = useContext(InButtonRowContext);
  const isInFooter = useContext(InFooterContext);
  const isHeldUp = useHasUnfinishedField() && isInFooter;
  const color = LABEL_COLORS[variant];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy || isHeldUp}
      onPress={onPress}
      style={[styles.button, styles[variant], isInRow && styles.inRow, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={22} color={colors[color]} />}
      <Text variant="strong" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
};

const filled = { minHeight: sizes.control, paddingHorizontal: space.lg };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.card,
  },
  inRow: { flexGrow: 1, maxWidth: '100%' },
  label: { flexShrink: 1 },
  primary: { ...filled, backgroundColor: colors.actionFill },
  secondary: { ...filled, backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.glassBorder },
  danger: { ...filled, backgroundColor: colors.dangerFill },
  link: {},
  dangerLink: {},
});

export default Button;
