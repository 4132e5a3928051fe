import { useState, type CSSProperties, type ReactElement } from 'react';
import { colors, sizes, typeScale } from '../constants/theme';
import type { DateTimePickerProps, PickerPresentation } from './dateTimePicker.types';
import { textLength } from './textSize';

export const pickerPresentation: PickerPresentation = 'inline';

export const DateTimePicker = ({ mode, label, value, min, max, onChange }: DateTimePickerProps): ReactElement => {
  // Half-typed input stays here, so that the form only ever holds a whole value within its bounds.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={unfinished ?? value}
      min={min}
      max={max}
      style={inputStyle}
      onBlur={() => setUnfinished(null)}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
};

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.text,
  fontFamily: typeScale.body.family,
  fontSize: textLength(typeScale.body.size),
};
