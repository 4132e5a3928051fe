import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A fuller name for screen readers, such as "Monday" for "Mon". */
  spokenLabel?: string;
  icon?: IconName;
}

interface ChipProps extends Omit<Choice<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  chosen: boolean;
  /** Puts the icon above the label and shares the row's width. */
  tile?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

const Chip = ({ label, spokenLabel, icon, role, chosen, tile, disabled, onPress }: ChipProps): ReactElement => (
  <Tappable
    role={role}
    aria-label={spokenLabel ?? label}
    aria-checked={chosen}
    disabled={disabled}
    onPress={onPress}
    style={[styles.chip, tile && styles.tile, chosen && styles.chosen]}
  >
    <Icon
      name={icon && (tile || !chosen) ? icon : MARKS[role][chosen ? 'on' : 'off']}
      size={tile ? 26 : 20}
      color={chosen ? colors.action : colors.secondary}
    />
    <Text variant="label" color={chosen ? 'text' : 'secondary'} style={styles.label}>
      {label}
    </Text>
    {tile && icon && chosen && (
      <View style={styles.tick}>
        <Icon name="check-circle" size={18} color={colors.action} />
      </View>
    )}
  </Tappable>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
  },
  tile: { flexDirection: 'column', flexGrow: 1, paddingVertical: space.md },
  chosen: { backgroundColor: tones.info.fill, borderColor: colors.action },
  label: { flexShrink: 1 },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
});

export default Chip;
