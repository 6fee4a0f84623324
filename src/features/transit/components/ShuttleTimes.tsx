import { toClockTime, toSchoolDate, type CampusId } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { formatWeekday, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useNow } from '@/shared/runtime/useNow';
import { getTimetableWeekday, getWeekNumber } from '@/shared/schedule/calendar';
import { formatCampusName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';

export function ShuttleTimes({
  schedule: { campusData, term },
  campusId,
}: {
  schedule: Schedule;
  campusId: CampusId;
}): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const now = useNow();
  const { shuttle, calendar, links } = campusData;
  if (!shuttle) {
    return (
      <EmptyState
        icon="bus-outline"
        tone="teal"
        title={t('transit.shuttle.unknown')}
        message={t('transit.shuttle.unknownHint')}
        action={{ label: t('common.openSchoolSite'), onPress: () => openUrl(links.website) }}
      />
    );
  }

  const today = toSchoolDate(now);
  const serviceWeekday =
    getWeekNumber(term, today) === null ? null : getTimetableWeekday(calendar, today);
  return (
    <>
      {shuttle.routes
        .filter(route => route.from === campusId)
        .map(({ to, weekdays, departures }) => {
          const nextTime = weekdays.some(weekday => weekday === serviceWeekday)
            ? departures.find(time => time >= toClockTime(now))
            : undefined;
          return (
            <Section
              key={to + weekdays.join()}
              title={t('transit.toward', { destination: formatCampusName(campusData, to) })}
            >
              <Card>
                <Text variant="title">
                  {nextTime
                    ? t('transit.shuttle.next', { time: nextTime })
                    : t('transit.shuttle.noneToday')}
                </Text>
                <Row wraps>
                  {departures.map(time => (
                    <Badge
                      key={time}
                      label={time}
                      tone={time === nextTime ? 'accent' : 'neutral'}
                    />
                  ))}
                </Row>
                <Text variant="caption" color="quiet">
                  {t('transit.shuttle.days', { days: joinList(weekdays.map(formatWeekday)) })}
                </Text>
              </Card>
            </Section>
          );
        })}
      <Button
        icon="open-outline"
        label={t('transit.shuttle.signUp')}
        onPress={() => openUrl(shuttle.signUpUrl)}
      />
    </>
  );
}
