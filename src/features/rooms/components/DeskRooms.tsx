import { CAMPUS_IDS } from '@nextbell/contract';
import type { StudyRoom } from '@nextbell/contract/roomBooking';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCampusName } from '@/shared/schedule/format';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';

/** The published desk-only rooms, and those of `listedRooms` that cannot be booked online. */
export function DeskRooms({ listedRooms }: { listedRooms: StudyRoom[] }): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const { branches, bookingRules } = campusData.library;

  const publishedRows = CAMPUS_IDS.flatMap(campusId =>
    branches[campusId].deskRooms.map(({ name, minGroupSize, maxHours, hours }) => ({
      title: joinDetails(localizeText(name), formatCampusName(campusData, campusId)),
      subtitle: [
        t('rooms.desk.limits', { minGroupSize, maxHours }),
        t('rooms.desk.weekdays', { hours: hours.weekday.join('–') }),
        hours.weekend && t('rooms.desk.weekends', { hours: hours.weekend.join('–') }),
      ]
        .filter(Boolean)
        .join('\n'),
    })),
  );
  const listedNames = useTranslatedTexts(
    listedRooms.filter(room => !room.isBookable).map(room => room.name),
  );
  const listedRows = listedNames.map(name => ({
    title: joinDetails(name, formatCampusName(campusData, bookingRules.campusId)),
  }));

  return (
    <Section title={t('rooms.desk.title')}>
      <Text color="soft">{t('rooms.desk.message')}</Text>
      <RowGroup>
        {[...publishedRows, ...listedRows].map(row => (
          <ListRow key={row.title} icon="id-card-outline" tone="purple" {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
