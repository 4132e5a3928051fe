import type { CSSProperties, ReactElement } from 'react';
import { colors, sizes, typeScale } from '../constants/theme';
import type { DateTimePickerProps, PickerPresentation } from './dateTimePicker.types';
import { textLength } from './textSize';

export const pickerPresentation: PickerPresentation = 'inline';

/** It reports whatever is typed, which is empty while a part is missing and may be out of bounds. */
export const DateTimePicker = ({ mode, label, value, min, max, onChange }: DateTimePickerProps): ReactElement => (
  <input
    type={mode}
    aria-label={label}
    required
    value={value}
    min={min}
    max={max}
    style={inputStyle}
    onKeyDown={({ key, currentTarget }) => key === 'Enter' && currentTarget.blur()}
    onChange={({ target }) => onChange(target.value)}
  />
);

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
