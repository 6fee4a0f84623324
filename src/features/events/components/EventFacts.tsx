import { toSchoolDate, type Instant } from '@nextbell/contract';
import type { CampusEvent } from '@nextbell/contract/boards';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { FactRows, getDeadlineTone } from '@/features/boards';
import { formatDateTime, joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { buildMapParams } from '@/shared/navigation/mapLink';
import { useNavigate } from '@/shared/navigation/useNavigate';

function formatSeats({ seatsLeft, capacity }: CampusEvent): string {
  const capacityText = capacity !== null && t('events.capacity', { capacity });
  if (seatsLeft === 0) return joinDetails(t('events.status.full'), capacityText);
  return joinDetails(
    seatsLeft !== null && t('events.seatCount', { count: seatsLeft }),
    capacityText,
  );
}

export function EventFacts({ event, now }: { event: CampusEvent; now: Instant }): ReactNode {
  useTranslation();
  const navigate = useNavigate();
  const { campusId, room, signUpDeadline } = event;
  return (
    <FactRows
      facts={[
        {
          label: t('events.venue'),
          value: event.venue,
          icon: 'location-outline',
          tone: 'green',
          onPress:
            campusId && room
              ? () => navigate('map', buildMapParams({ campusId, rooms: [room] }))
              : undefined,
        },
        {
          label: t('events.seats'),
          value: formatSeats(event),
          icon: 'people-outline',
          tone: 'blue',
        },
        {
          label: t('events.signUpCloses'),
          value: signUpDeadline === null ? null : formatDateTime(signUpDeadline, toSchoolDate(now)),
          icon: 'hourglass-outline',
          tone: getDeadlineTone(signUpDeadline ?? 0, now),
        },
        {
          label: t('events.organizer'),
          value: event.organizer ?? localizeText(event.source),
          icon: 'business-outline',
          tone: 'purple',
        },
      ]}
    />
  );
}
