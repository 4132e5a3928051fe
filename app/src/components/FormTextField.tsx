import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form, which focuses it when it holds the first error. */
const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...rest
}: FormTextFieldProps<Values, Output>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      error={error ?? fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
};

export default FormTextField;
