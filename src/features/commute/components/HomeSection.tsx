import { useState, type ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { commuteRecord } from '../model/commute';

export function HomeSection(): ReactNode {
  const { t } = useTranslation();
  const { device, records } = useRuntime();
  const { home } = useRecord(commuteRecord);
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied' | 'unavailable'>('idle');

  async function saveCurrentPosition(): Promise<void> {
    setStatus('locating');
    const result = await device.location.requestPosition().catch(() => 'unavailable' as const);
    setStatus(typeof result === 'string' ? result : 'idle');
    if (typeof result !== 'string') await records.patch(commuteRecord, { home: result });
  }

  function removeHome(): void {
    runAction(records.patch(commuteRecord, { home: null }), {
      message: t('commute.homeRemoved'),
      undo: () => records.patch(commuteRecord, { home }),
    });
  }

  return (
    <>
      <EmptyState
        icon={home ? 'home' : 'home-outline'}
        tone={home ? 'green' : 'orange'}
        title={t(home ? 'commute.homeSet' : 'commute.homeUnset')}
        message={t('commute.homeReason')}
        action={{
          label: t('commute.useLocation'),
          isBusy: status === 'locating',
          onPress: () => runAction(saveCurrentPosition()),
        }}
      >
        {home && <Button variant="link" label={t('commute.removeHome')} onPress={removeHome} />}
      </EmptyState>
      {status === 'denied' && (
        <Banner
          tone="orange"
          title={t('commute.denied')}
          action={{
            label: t('commute.enableLocation'),
            onPress: () => runAction(device.system.openAppSettings()),
          }}
        />
      )}
      {status === 'unavailable' && <Banner tone="orange" title={t('commute.unavailable')} />}
    </>
  );
}
