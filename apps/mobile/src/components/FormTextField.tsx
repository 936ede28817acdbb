import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends ComponentProps<
  typeof TextField
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A `TextField` bound to a react-hook-form field, with that field's error. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
