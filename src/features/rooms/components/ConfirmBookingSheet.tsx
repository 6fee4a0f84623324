import type { Interval } from '@nextbell/contract';
import type { Refusal } from '@nextbell/contract/librarySession';
import type { StudyRoom } from '@nextbell/contract/roomBooking';
import type { ReactNode } from 'react';
import { LibraryWriteSheet } from '@/features/library';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { formatDuration, formatInterval } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { bookRoom } from '../data/bookingActions';
import { formatCheckInDeadline } from '../model/bookingReminders';

export interface BookingDraft extends Interval {
  room: StudyRoom;
  groupSize: number;
}

interface ConfirmBookingSheetProps {
  draft: BookingDraft;
  onBooked: () => void;
  onClose: () => void;
}

export function ConfirmBookingSheet({
  draft,
  onBooked,
  onClose,
}: ConfirmBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const { room, groupSize, start, end } = draft;
  const roomName = useTranslatedText(room.name);

  async function sendBooking(): Promise<Refusal> {
    await runtime.device.notifier.requestPermission();
    const refusal = await bookRoom(runtime, { roomId: room.id, groupId: room.groupId, start, end });
    if (!refusal) onBooked();
    return refusal;
  }

  return (
    <LibraryWriteSheet
      title={roomName}
      system="booking"
      confirmLabel={t('rooms.confirm')}
      successMessage={t('rooms.booked')}
      write={sendBooking}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="time-outline"
          tone="teal"
          title={formatInterval(draft, today)}
          subtitle={formatDuration(end - start)}
        />
        <ListRow
          icon="people-outline"
          tone="purple"
          title={t('rooms.people', { count: groupSize })}
        />
        <ListRow
          icon="id-card-outline"
          tone="orange"
          title={formatCheckInDeadline(draft, runtime.campusData.library.bookingRules)}
          subtitle={t('rooms.forfeitWarning')}
        />
      </RowGroup>
    </LibraryWriteSheet>
  );
}
