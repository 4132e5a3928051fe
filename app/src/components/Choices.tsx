import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import Chip, { type Choice } from './Chip';
import Field, { type FieldProps } from './Field';

interface ChoicesProps<Value, Held> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Held;
  tiles?: boolean;
  disabled?: boolean;
}

type SingleChoiceProps<Value> = ChoicesProps<Value, Value | null | undefined> & { onChange: (value: Value) => void };
type MultiChoiceProps<Value> = ChoicesProps<Value, readonly Value[]> & { onChange: (values: Value[]) => void };

export const SingleChoice = <Value extends string | number>({
  options,
  value,
  onChange,
  tiles,
  disabled,
  ...field
}: SingleChoiceProps<Value>): ReactElement => (
  <Field {...field}>
    <View role="radiogroup" aria-label={field.label} style={styles.choices}>
      {options.map(({ value: option, ...look }) => (
        <Chip
          key={option}
          {...look}
          role="radio"
          chosen={option === value}
          tile={tiles}
          disabled={disabled}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  </Field>
);

export const MultiChoice = <Value extends string | number>({
  options,
  value,
  onChange,
  tiles,
  disabled,
  ...field
}: MultiChoiceProps<Value>): ReactElement => (
  <Field {...field}>
    <View role="group" aria-label={field.label} style={styles.choices}>
      {options.map(({ value: option, ...look }) => (
        <Chip
          key={option}
          {...look}
          role="checkbox"
          chosen={value.includes(option)}
          tile={tiles}
          disabled={disabled}
          onPress={() =>
            onChange(value.includes(option) ? value.filter((held) => held !== option) : [...value, option])
          }
        />
      ))}
    </View>
  </Field>
);

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
