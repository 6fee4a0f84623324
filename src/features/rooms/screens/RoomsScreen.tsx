import {
  addDays,
  countDaysBetween,
  DAY_MS,
  isDateInRange,
  listDates,
  schoolDateSchema,
  toSchoolDate,
  type SchoolDate,
} from '@nextbell/contract';
import type { StudyRoom } from '@nextbell/contract/roomBooking';
import { useState, type ReactNode } from 'react';
import { getLibraryDay, LibraryState, useLibraryCalendar } from '@/features/library';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Reserved } from '@/shared/design-system/Reserved';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { formatDate, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DestinationParams } from '@/shared/navigation/destination';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow } from '@/shared/runtime/useNow';
import { formatCampusName } from '@/shared/schedule/format';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { BookingForm } from '../components/BookingForm';
import { DATE_STRIP_HEIGHT, DateStrip } from '../components/DateStrip';
import { DeskRooms } from '../components/DeskRooms';
import { OwnBookings } from '../components/OwnBookings';
import { bookingsQuery, getStudyRoomsQuery } from '../data/queries';
import { buildRoomDay, findFirstBookableDate, listBookableHours } from '../model/bookingRules';
import { parseLinkedSelection } from '../model/selection';

function RoomBooking({ params }: { params: DestinationParams }): ReactNode {
  const { t } = useTranslation();
  const calendar = useLibraryCalendar();
  const now = useNow();
  const rules = calendar.campusData.library.bookingRules;
  const today = toSchoolDate(now);
  const dateRange = { startDate: today, endDate: addDays(today, rules.maxDaysAhead) };

  const [date, setDate] = useState(
    () => schoolDateSchema.safeParse(params.date).data ?? findFirstBookableDate(calendar, now),
  );
  const [selection, setSelection] = useState(() => {
    const hours = listBookableHours(calendar, date, null);
    const limits = {
      start: Math.max(now, hours[0]?.start ?? now),
      end: hours.at(-1)?.end ?? Infinity,
    };
    return parseLinkedSelection(params, rules, limits);
  });
  // Not state of the form, which unmounts while the rooms of another date load.
  const [roomId, setRoomId] = useState<number | null>(null);
  const [groupSize, setGroupSize] = useState(rules.minGroupSize);
  const isDateOffered = isDateInRange(date, dateRange);
  const roomsResult = useCachedQuery(getStudyRoomsQuery(date), { isEnabled: isDateOffered });
  const bookingsResult = useCachedQuery(bookingsQuery);
  const ownBookings = (bookingsResult.data ?? []).filter(({ end }) => end > now);

  function changeDate(nextDate: SchoolDate): void {
    const offsetMs = countDaysBetween(date, nextDate) * DAY_MS;
    setSelection(selection && { start: selection.start + offsetMs, end: selection.end + offsetMs });
    setDate(nextDate);
  }

  function renderForm(rooms: StudyRoom[]): ReactNode {
    const [firstDay, ...otherDays] = rooms
      .filter(room => room.isBookable)
      .map(room => buildRoomDay(calendar, date, { room, ownBookings, now }))
      .filter(day => day.bookableHours.length > 0);
    if (firstDay) {
      return (
        <BookingForm
          days={[firstDay, ...otherDays]}
          selection={selection}
          roomId={roomId}
          groupSize={groupSize}
          onSelect={setSelection}
          onChangeRoom={setRoomId}
          onChangeGroupSize={setGroupSize}
        />
      );
    }
    const { reason } = getLibraryDay(calendar, rules.campusId, date);
    return (
      <EmptyState
        icon="moon-outline"
        tone="purple"
        title={t('rooms.noRooms')}
        message={reason ? localizeText(reason) : t('rooms.chooseAnotherDay')}
      />
    );
  }

  return (
    <>
      <OwnBookings bookings={ownBookings} />
      <Section
        title={formatDate(date)}
        detail={formatCampusName(calendar.campusData, rules.campusId)}
      >
        <Reserved height={DATE_STRIP_HEIGHT}>
          <DateStrip
            dates={listDates(dateRange)}
            isClosedOn={day =>
              getLibraryDay(calendar, rules.campusId, day).openIntervals?.length === 0
            }
            value={date}
            onChange={changeDate}
          />
        </Reserved>
        <Deferred>
          {isDateOffered ? (
            <LibraryState
              result={{
                ...roomsResult,
                errorCode: roomsResult.errorCode ?? bookingsResult.errorCode,
              }}
              system="booking"
            >
              {renderForm}
            </LibraryState>
          ) : (
            <EmptyState
              icon="calendar-outline"
              tone="orange"
              title={t(`rooms.violation.${date < today ? 'inThePast' : 'tooFarAhead'}`, {
                ...rules,
              })}
              message={t('rooms.chooseAnotherDay')}
            />
          )}
        </Deferred>
      </Section>
      <Deferred>
        <DeskRooms listedRooms={roomsResult.data ?? []} />
      </Deferred>
    </>
  );
}

export function RoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useDestinationParams();
  return (
    <Screen title={t('rooms.title')} isRefreshable>
      <TranslationNotice />
      {/* The key applies a new link to a screen that is already open. */}
      <RoomBooking key={JSON.stringify(params)} params={params} />
    </Screen>
  );
}
