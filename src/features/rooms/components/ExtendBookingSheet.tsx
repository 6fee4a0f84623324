import { toClockTime, toSchoolDate, type Instant } from '@nextbell/contract';
import type { Booking } from '@nextbell/contract/roomBooking';
import { useState, type ReactNode } from 'react';
import { LibraryState, LibraryWriteSheet, useLibraryCalendar } from '@/features/library';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { CheckRow } from '@/shared/design-system/ToggleRows';
import { formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { extendBooking } from '../data/bookingActions';
import { getStudyRoomsQuery } from '../data/queries';
import { buildRoomDay, findExtensionViolation, listExtensionEnds } from '../model/bookingRules';

interface ExtendBookingSheetProps {
  booking: Booking;
  otherBookings: Booking[];
  onClose: () => void;
}

export function ExtendBookingSheet({
  booking,
  otherBookings,
  onClose,
}: ExtendBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const calendar = useLibraryCalendar();
  const now = useNow();
  const date = toSchoolDate(booking.start);
  const result = useCachedQuery(getStudyRoomsQuery(date));
  const [selectedEnd, setSelectedEnd] = useState<Instant>();

  const room = result.data?.find(({ id }) => id === booking.roomId);
  const day = room && buildRoomDay(calendar, date, { room, ownBookings: otherBookings, now });
  const ends = day ? listExtensionEnds(day, booking) : [];
  const end = ends.find(candidate => candidate === selectedEnd) ?? ends[0];
  const violation = day && findExtensionViolation(day, booking);

  return (
    <LibraryWriteSheet
      title={t('rooms.extendTitle')}
      system="booking"
      confirmLabel={t('rooms.extendUntil', { time: toClockTime(end ?? booking.end) })}
      successMessage={t('rooms.extended')}
      write={end === undefined ? null : () => extendBooking(runtime, booking, end)}
      onClose={onClose}
    >
      <LibraryState result={result} system="booking">
        {() =>
          ends.length > 0 ? (
            <RowGroup role="radiogroup" aria-label={t('rooms.end')}>
              {ends.map(candidate => (
                <CheckRow
                  key={candidate}
                  role="radio"
                  title={toClockTime(candidate)}
                  subtitle={t('rooms.extraTime', {
                    duration: formatDuration(candidate - booking.end),
                  })}
                  isChecked={candidate === end}
                  onChange={() => setSelectedEnd(candidate)}
                />
              ))}
            </RowGroup>
          ) : (
            <Banner
              tone="orange"
              title={t('rooms.cannotExtend')}
              message={violation ? t(`rooms.violation.${violation}`, { ...day.rules }) : undefined}
            />
          )
        }
      </LibraryState>
    </LibraryWriteSheet>
  );
}
