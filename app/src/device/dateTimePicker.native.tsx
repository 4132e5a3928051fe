import SystemPicker from '@react-native-community/datetimepicker';
// Metro drops no unused export, so the package's index would bring every function.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps, PickerPresentation } from './dateTimePicker.types';

export const pickerPresentation: PickerPresentation = Platform.OS === 'ios' ? 'wheel' : 'dialog';

// A time is picked on a day without a clock change, where every minute exists.
const PLAIN_DAY = '2001-01-15';

export const DateTimePicker = ({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactElement => {
  // Android reopens its dialog when a handler changes, which would undo what was picked so far.
  const handlers = useRef({ onChange, onDismiss });
  useEffect(() => {
    handlers.current = { onChange, onDismiss };
  });
  const pick = useCallback(
    (_event: unknown, picked: Date): void =>
      handlers.current.onChange(format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
    [mode],
  );
  const dismiss = useCallback((): void => handlers.current.onDismiss?.(), []);

  return (
    <SystemPicker
      accessibilityLabel={label}
      mode={mode}
      display={pickerPresentation === 'wheel' ? 'spinner' : 'default'}
      themeVariant="dark"
      value={parseISO(mode === 'date' ? `${value}T12:00` : `${PLAIN_DAY}T${value}`)}
      minimumDate={min ? parseISO(`${min}T00:00`) : undefined}
      maximumDate={max ? parseISO(`${max}T23:59`) : undefined}
      onValueChange={pick}
      onDismiss={dismiss}
      style={styles.wheel}
    />
  );
};

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
