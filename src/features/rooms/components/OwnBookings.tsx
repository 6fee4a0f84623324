import { toSchoolDate } from '@nextbell/contract';
import type { Booking } from '@nextbell/contract/roomBooking';
import { useState, type ReactNode } from 'react';
import { LibraryWriteSheet } from '@/features/library';
import { Badge } from '@/shared/design-system/Badge';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import {
  formatDuration,
  formatInterval,
  formatRelativeDate,
  formatTimeRange,
  joinDetails,
} from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { cancelBooking } from '../data/bookingActions';
import { formatCheckInDeadline } from '../model/bookingReminders';
import { ExtendBookingSheet } from './ExtendBookingSheet';

interface BookingCardProps {
  booking: Booking;
  onExtend: () => void;
  onCancel: () => void;
}

function BookingCard({ booking, onExtend, onCancel }: BookingCardProps): ReactNode {
  const { t } = useTranslation();
  const { bookingRules } = useRuntime().campusData.library;
  const now = useNow();
  const roomName = useTranslatedText(booking.roomName);
  const progressText = booking.isCheckedIn
    ? t('rooms.timeLeft', { duration: formatDuration(booking.end - now) })
    : formatCheckInDeadline(booking, bookingRules);
  return (
    <Card>
      <Column gap={2}>
        <Row wraps justify="space-between">
          <Text variant="title" isTabular>
            {formatTimeRange(booking)}
          </Text>
          <Badge
            tone="blue"
            label={formatRelativeDate(toSchoolDate(booking.start), toSchoolDate(now))}
          />
        </Row>
        <Text color="soft">{joinDetails(roomName, progressText)}</Text>
      </Column>
      <Row wraps gap={20}>
        <Button variant="secondary" icon="add" label={t('rooms.extend')} onPress={onExtend} />
        {!booking.isCheckedIn && (
          <Button variant="link" label={t('rooms.cancel')} onPress={onCancel} />
        )}
      </Row>
    </Card>
  );
}

/** Keep it mounted while `bookings` is empty, so that a sheet outlives the last booking. */
export function OwnBookings({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = toSchoolDate(useNow());
  const [extendedBooking, setExtendedBooking] = useState<Booking | null>(null);
  const [cancelledBooking, setCancelledBooking] = useState<Booking | null>(null);
  const cancelledRoomName = useTranslatedText(cancelledBooking?.roomName ?? '');

  return (
    <>
      {bookings.length > 0 && (
        <Section title={t('rooms.yourBookings')}>
          {bookings.map(booking => (
            <BookingCard
              key={booking.id}
              booking={booking}
              onExtend={() => setExtendedBooking(booking)}
              onCancel={() => setCancelledBooking(booking)}
            />
          ))}
        </Section>
      )}
      {extendedBooking && (
        <ExtendBookingSheet
          booking={extendedBooking}
          otherBookings={bookings.filter(({ id }) => id !== extendedBooking.id)}
          onClose={() => setExtendedBooking(null)}
        />
      )}
      {cancelledBooking && (
        <LibraryWriteSheet
          title={t('rooms.cancelTitle')}
          system="booking"
          confirmLabel={t('rooms.cancel')}
          isDestructive
          successMessage={t('rooms.cancelled')}
          write={() => cancelBooking(runtime, cancelledBooking)}
          onClose={() => setCancelledBooking(null)}
        >
          <Text color="soft">
            {joinDetails(cancelledRoomName, formatInterval(cancelledBooking, today))}
          </Text>
        </LibraryWriteSheet>
      )}
    </>
  );
}
