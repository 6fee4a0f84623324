import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { isInvalidNumberInput } from '../model/numberInput';

interface NumberFieldProps extends TextFieldProps {
  /** The text so far. Only its first value is written to the input. */
  text: string;
  max: number;
}

export function NumberField({ text, max, ...fieldProps }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const [initialText] = useState(text);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      defaultValue={initialText}
      error={isInvalidNumberInput(text, max) ? t('grades.numberRange', { max }) : undefined}
      {...fieldProps}
    />
  );
}
