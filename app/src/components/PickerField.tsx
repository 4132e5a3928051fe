import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { DateTimePicker, pickerPresentation } from '../device/dateTimePicker';
import type { DateTimePickerProps } from '../device/dateTimePicker.types';
import { formatMediumDate, formatTime } from '../locales/format';
import Button from './Button';
import Field, { frameStyles, type FieldProps } from './Field';
import Icon from './Icon';
import Sheet from './Sheet';
import Tappable from './Tappable';
import Text from './Text';

type PickerFieldProps = FieldProps & Omit<DateTimePickerProps, 'onDismiss'>;

const WheelSheet = ({
  onChange,
  onDismiss,
  ...picker
}: DateTimePickerProps & { onDismiss: () => void }): ReactElement => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(picker.value);
  return (
    <Sheet
      visible
      title={picker.label}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onChange(draft)} />}
    >
      <DateTimePicker {...picker} value={draft} onChange={setDraft} />
    </Sheet>
  );
};

const PhonePicker = pickerPresentation === 'wheel' ? WheelSheet : DateTimePicker;

const PickerField = ({ hint, error, ...picker }: PickerFieldProps): ReactElement => {
  const [open, setOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const { label, mode, value, onChange } = picker;
  const frame = [frameStyles.frame, (open || focused) && frameStyles.focused, !!error && frameStyles.invalid];

  if (pickerPresentation === 'inline') {
    return (
      <Field label={label} hint={hint} error={error}>
        <View style={frame} onFocus={() => setFocused(true)} onBlur={() => setFocused(false)}>
          <DateTimePicker {...picker} />
        </View>
      </Field>
    );
  }

  const shown = mode === 'date' ? formatMediumDate(value) : formatTime(value);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const pick = (picked: string): void => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable aria-label={label} aria-valuetext={shown} onPress={show} style={frame}>
        <Text style={styles.value}>{shown}</Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} color={colors.action} />
      </Tappable>
      {open && <PhonePicker {...picker} onChange={pick} onDismiss={() => setOpen(false)} />}
    </Field>
  );
};

/** Holds "YYYY-MM-DD". */
export const DateField = ({
  min = '2000-01-01',
  max = '2100-12-31',
  ...rest
}: Omit<PickerFieldProps, 'mode'>): ReactElement => <PickerField mode="date" min={min} max={max} {...rest} />;

/** Holds "HH:mm". */
export const TimeField = (props: Omit<PickerFieldProps, 'mode' | 'min' | 'max'>): ReactElement => (
  <PickerField mode="time" {...props} />
);

const styles = StyleSheet.create({ value: { flex: 1 } });
