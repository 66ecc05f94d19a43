import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** The rule in people's words, shown when the schema refuses the value. */
  invalidText: string;
}

export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidText,
  ...props
}: Props<Values, Parsed>): ReactNode {
  return (
    <Controller
      control={control as unknown as Control<Values>}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...props}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.invalid ? invalidText : undefined}
        />
      )}
    />
  );
}
