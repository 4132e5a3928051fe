import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../constants/theme';
import { DateTimePicker, pickerPresentation } from '../device/dateTimePicker';
import type { DateTimePickerProps } from '../device/dateTimePicker.types';
import { i18n } from '../locales';
import { formatMediumDate, formatTime } from '../locales/format';
import Button from './Button';
import Field, { frameStyles, type FieldProps } from './Field';
import Icon from './Icon';
import Sheet from './Sheet';
import Tappable from './Tappable';
import { afterTap, noteUnseenTap } from './taps';
import Text from './Text';
import { useMarkUnfinished } from './unfinishedFields';
import { useSaveAsTyped } from './useSaveAsTyped';

interface PickerFieldProps extends FieldProps, Omit<DateTimePickerProps, 'onDismiss'> {
  /** For a field with no Save button: what is typed counts at a pause or on leaving, not at each key. */
  savesOnLeaving?: boolean;
}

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

const isInSystemDialog = pickerPresentation === 'dialog';
const PhonePicker = isInSystemDialog ? DateTimePicker : WheelSheet;

const frameOf = (isActive: boolean, error?: string): StyleProp<ViewStyle> => [
  frameStyles.frame,
  isActive && frameStyles.focused,
  !!error && frameStyles.invalid,
];

const problemWith = (typed: string, { mode, min, max }: DateTimePickerProps): string | undefined => {
  if (!typed) return i18n.t(`common.picker.${mode}`);
  if (min && typed < min) return i18n.t('common.picker.tooEarly', { date: formatMediumDate(min) });
  return max && (typed > max || typed.length > max.length)
    ? i18n.t('common.picker.tooLate', { date: formatMediumDate(max) })
    : undefined;
};

/** What is half typed or out of bounds stays here with its error, so the form only ever holds a sound value. */
const TypedField = ({ hint, error, savesOnLeaving, ...picker }: PickerFieldProps): ReactElement => {
  const { label, value, onChange } = picker;
  const [focused, setFocused] = useState(false);
  const [held, setHeld] = useState<{ typed: string; over: string }>();
  // A value that was saved at a pause must not replace the keys typed since.
  const typed = held?.over === value || (focused && savesOnLeaving) ? held?.typed : undefined;
  const problem = typed === undefined ? undefined : problemWith(typed, picker);
  useMarkUnfinished(Boolean(problem));
  useSaveAsTyped(problem || typed === value ? undefined : typed, onChange);
  const type = (text: string): void => {
    const isPassedOn = !savesOnLeaving && !problemWith(text, picker);
    setHeld(isPassedOn ? undefined : { typed: text, over: value });
    if (isPassedOn) onChange(text);
  };
  const leave = (): void => {
    setFocused(false);
    if (typed && !problem) {
      setHeld(undefined);
      onChange(typed);
    }
  };
  // A year is out of bounds until its last digit, and needs no error before then.
  const shownError = (focused && (!typed || typed.startsWith('0')) ? undefined : problem) ?? error;
  return (
    <Field label={label} hint={hint} error={shownError}>
      <View style={frameOf(focused, shownError)} onFocus={() => setFocused(true)} onBlur={leave}>
        <DateTimePicker {...picker} value={typed ?? value} onChange={type} />
      </View>
    </Field>
  );
};

const PickedField = ({ hint, error, ...picker }: PickerFieldProps): ReactElement => {
  const [open, setOpen] = useState(false);
  const { label, mode, value, onChange } = picker;
  const shown = mode === 'date' ? formatMediumDate(value) : formatTime(value);
  const show = (): void => {
    Keyboard.dismiss();
    if (isInSystemDialog) afterTap(() => setOpen(true));
    else setOpen(true);
  };
  const close = (): void => {
    if (isInSystemDialog) noteUnseenTap();
    setOpen(false);
  };
  const pick = (picked: string): void => {
    close();
    onChange(picked);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable aria-label={label} aria-valuetext={shown} onPress={show} style={frameOf(open, error)}>
        <Text style={styles.value}>{shown}</Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} color={colors.action} />
      </Tappable>
      {open && <PhonePicker {...picker} onChange={pick} onDismiss={close} />}
    </Field>
  );
};

const PickerField = pickerPresentation === 'inline' ? TypedField : PickedField;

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
