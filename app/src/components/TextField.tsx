import { useContext, useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, space } from '../constants/theme';
import { useKeyboardHeight } from '../device/keyboard';
import Field, { frameStyles, type FieldProps } from './Field';
import Icon, { type IconName } from './Icon';
import { RevealContext } from './ScrollBody';
import { noteUnseenTap } from './taps';
import Text, { variantStyle } from './Text';
import { useHasUnfinishedField } from './unfinishedFields';

const MULTILINE_HEIGHT = 120;
/** Any larger, and a reading no longer fits beside its unit. */
const LARGE_MAX_SCALE = 1.3;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Large figures, for a code or a measurement. */
  large?: boolean;
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

const TextField = ({
  label,
  hint,
  error,
  large,
  icon,
  suffix,
  onFocus,
  onBlur,
  onSubmitEditing,
  ...input
}: TextFieldProps): ReactElement => {
  const [focused, setFocused] = useState(false);
  const isHeldUp = useHasUnfinishedField();
  const isKeyboardOnScreen = useKeyboardHeight() > 0;
  // The keyboard leaves, and a second tap on its return key would fall on whatever takes its place.
  const submit: TextInputProps['onSubmitEditing'] = (event) => {
    if (isKeyboardOnScreen) noteUnseenTap();
    if (!isHeldUp) onSubmitEditing?.(event);
  };
  const notesId = useId();
  const room = useContext(RevealContext)?.room;
  // Long writing scrolls inside the field, where the system keeps the cursor in view.
  const height = focused && room ? { minHeight: Math.min(room, MULTILINE_HEIGHT), maxHeight: room } : undefined;
  return (
    <Field label={label} hint={hint} error={error} notesId={notesId} hasKeyboard={focused}>
      <View style={[frameStyles.frame, focused && frameStyles.focused, !!error && frameStyles.invalid]}>
        {icon && <Icon name={icon} color={colors.secondary} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? notesId : undefined}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={large ? LARGE_MAX_SCALE : undefined}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.action}
          style={[styles.input, large && styles.large, input.multiline && [styles.multiline, height]]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          onSubmitEditing={onSubmitEditing && submit}
          {...input}
        />
        {!!suffix && (
          <Text variant="strong" color="secondary" maxScale={1.5}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
};

// A line height would push single-line text off centre on iOS.
const styles = StyleSheet.create({
  input: {
    ...variantStyle('body'),
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.text,
  },
  large: { ...variantStyle('hero', LARGE_MAX_SCALE), lineHeight: undefined },
  multiline: { minHeight: MULTILINE_HEIGHT, textAlignVertical: 'top' },
});

export default TextField;
