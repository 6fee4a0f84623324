import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/shared/design-system/TextField';

export function LengthError({ text, maxLength }: { text: string; maxLength: number }): ReactNode {
  const { t } = useTranslation();
  if (text.length <= maxLength) return null;
  return <FieldError message={t('folders.editor.tooLong', { length: text.length, maxLength })} />;
}
