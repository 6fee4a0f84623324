import type { ReactNode } from 'react';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function LengthError({ text, maxLength }: { text: string; maxLength: number }): ReactNode {
  const { t } = useTranslation();
  if (text.length <= maxLength) return null;
  return <FieldError message={t('folders.editor.tooLong', { length: text.length, maxLength })} />;
}
