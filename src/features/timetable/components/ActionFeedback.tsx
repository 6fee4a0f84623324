import type { ErrorCode } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

interface ActionFeedbackProps {
  subject: 'image' | 'export';
  isDenied: boolean;
  errorCode: ErrorCode | null;
}

/** Why the last save or export failed: an error, or a refused permission. */
export function ActionFeedback({ subject, isDenied, errorCode }: ActionFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  if (errorCode) return <Banner tone="red" title={t(`errors.${errorCode}`)} />;
  if (!isDenied) return null;
  return (
    <Banner
      tone="orange"
      icon="lock-closed-outline"
      title={t(`timetable.${subject}.denied`)}
      message={t(`timetable.${subject}.deniedMessage`)}
      action={{
        label: t('common.openSettings'),
        onPress: () => runAction(system.openAppSettings()),
      }}
    />
  );
}
