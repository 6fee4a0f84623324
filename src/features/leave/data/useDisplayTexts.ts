import type { LeaveRefusal } from '@nextbell/contract/leave';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { formatKind } from '../model/format';

export function useKindName(kindLabel: string): string {
  return formatKind(kindLabel, useTranslatedText(kindLabel));
}

export function useRefusalText({ cause, message }: LeaveRefusal): string {
  const { t } = useTranslation();
  return t(`leave.refusal.${cause}`, { message: useTranslatedText(message) });
}
