import type { ReactNode } from 'react';
import { refreshActiveQueries } from '@/shared/api/queryClient';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { FreeRooms } from '../data/useFreeRooms';

export function FreeRoomWarnings({ freeRooms }: { freeRooms: FreeRooms }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isBusy, submit } = useSubmission();
  return (
    <>
      {freeRooms.areClassesSuspended && (
        <Banner icon="lock-closed-outline" title={t('lookups.freeRooms.suspended')} />
      )}
      {!freeRooms.areBookingsChecked && (
        <Banner tone="orange" title={t('lookups.freeRooms.bookingsUnchecked')} />
      )}
      {freeRooms.uncheckedRoomCount > 0 && (
        <Banner
          tone="orange"
          title={t('lookups.freeRooms.roomsUnchecked', { count: freeRooms.uncheckedRoomCount })}
          action={{
            label: t('common.retry'),
            isBusy,
            onPress: () => submit(() => refreshActiveQueries(runtime)),
          }}
        />
      )}
    </>
  );
}
