import { useEffect, useState } from 'react';
import type { BiometryType } from '@/device/personal';
import type { IconName } from '@/shared/design-system/Icon';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

interface Biometrics {
  icon: IconName;
  label: string;
  authenticate: () => Promise<boolean>;
}

/** Null until the sensor is known, and if there is none. */
export function useBiometrics(): Biometrics | null {
  const { t } = useTranslation();
  const { biometrics } = useRuntime().device;
  const [type, setType] = useState<BiometryType | null>(null);

  useEffect(() => {
    biometrics.getType().then(setType, () => setType(null));
  }, [biometrics]);

  if (type === null) return null;
  return {
    icon: type === 'faceId' ? 'scan-outline' : 'finger-print-outline',
    label: t(`lock.biometrics.${type}`),
    authenticate: () =>
      biometrics.authenticate({
        title: t('lock.biometrics.prompt'),
        cancelLabel: t('lock.biometrics.usePasscode'),
      }),
  };
}
