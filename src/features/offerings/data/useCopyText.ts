import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useRuntime().device;
  return text => runAction(clipboard.setText(text), { message: t('offerings.copied', { text }) });
}
