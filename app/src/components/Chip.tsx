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
  /** Makes it one of so many equal tiles in a row. */
  columns?: number;
  disabled?: boolean;
  onPress: () => void;
}

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

const Chip = ({ label, spokenLabel, icon, role, chosen, columns, disabled, onPress }: ChipProps): ReactElement => {
  const isTile = columns !== undefined && columns > 1;
  // Just too wide for one more to fit; the row then shares out what is left.
  const share = columns !== undefined && ({ flexGrow: 1, flexBasis: `${100 / (columns + 1)}%` } as const);
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, share, isTile && styles.tile, chosen && styles.chosen]}
    >
      <Icon
        name={icon && (isTile || !chosen) ? icon : MARKS[role][chosen ? 'on' : 'off']}
        size={isTile ? 26 : 20}
        color={chosen ? colors.action : colors.secondary}
      />
      <Text variant="label" color={chosen ? 'text' : 'secondary'} centered={isTile} style={styles.label}>
        {label}
      </Text>
      {isTile && icon && chosen && (
        <View style={styles.tick}>
          <Icon name="check-circle" size={16} color={colors.action} />
        </View>
      )}
    </Tappable>
  );
};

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
  tile: { flexDirection: 'column', justifyContent: 'flex-start', paddingHorizontal: 2, paddingVertical: space.md },
  chosen: { backgroundColor: tones.info.fill, borderColor: colors.action },
  label: { flexShrink: 1 },
  tick: { position: 'absolute', top: 2, right: 2 },
});

export default Chip;
