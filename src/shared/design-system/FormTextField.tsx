import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Schemas use keys of the `validation` translations as their issue messages. */
export function translateFieldError(error: FieldError | undefined): string | undefined {
  return (
    error && t(`validation.${error.message ?? ''}`, { defaultValue: t('validation.required') })
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref: setInputRef, value, onChange, onBlur } = field;
  const [initialText] = useState<string>(value);
  return (
    <TextField
      ref={setInputRef}
      defaultValue={initialText}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error)}
      {...props}
    />
  );
}
