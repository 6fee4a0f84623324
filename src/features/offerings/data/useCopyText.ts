import { useTranslation } from 'react-i18next';
import { runAction } from '@/shared/design-system/toast';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useRuntime().device;
  return text => runAction(clipboard.setText(text), { message: t('offerings.copied', { text }) });
}
