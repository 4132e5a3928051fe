import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../constants/theme';
import Chip, { type Choice } from './Chip';
import Field, { type FieldProps } from './Field';
import { useLineRoom } from './useHasLargeText';

interface ChoicesProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  tiles?: boolean;
  disabled?: boolean;
}

interface ChipGroupProps<Value> extends ChoicesProps<Value> {
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

/** As many tiles to a row as fit, but never so many that the last row is left short. */
const useTileColumns = (options: readonly Choice<unknown>[]): number => {
  const letters = Math.max(...options.flatMap(({ label }) => label.split(' ').map((word) => word.length)));
  const { line, letter } = useLineRoom();
  const narrowest = Math.max(sizes.target, letters * letter + space.sm);
  let columns = Math.max(1, Math.floor((line + space.sm) / (narrowest + space.sm)));
  while (options.length % columns !== 0) columns--;
  return columns;
};

const ChipGroup = <Value extends string | number>({
  options,
  tiles,
  disabled,
  role,
  isChosen,
  onPress,
  ...field
}: ChipGroupProps<Value>): ReactElement => {
  const columns = useTileColumns(options);
  return (
    <Field {...field}>
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={field.label} style={styles.choices}>
        {options.map(({ value, ...look }) => (
          <Chip
            key={value}
            {...look}
            role={role}
            chosen={isChosen(value)}
            columns={tiles ? columns : undefined}
            disabled={disabled}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </Field>
  );
};

export const SingleChoice = <Value extends string | number>({
  value,
  onChange,
  ...group
}: ChoicesProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }): ReactElement => (
  <ChipGroup {...group} role="radio" isChosen={(option) => option === value} onPress={onChange} />
);

export const MultiChoice = <Value extends string | number>({
  value,
  onChange,
  ...group
}: ChoicesProps<Value> & { value: readonly Value[]; onChange: (values: Value[]) => void }): ReactElement => (
  <ChipGroup
    {...group}
    role="checkbox"
    isChosen={(option) => value.includes(option)}
    onPress={(option) =>
      onChange(value.includes(option) ? value.filter((held) => held !== option) : [...value, option])
    }
  />
);

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
