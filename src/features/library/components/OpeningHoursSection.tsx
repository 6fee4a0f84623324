import { addDays, listDates, toInstant, type CampusId, type SchoolDate } from '@nextbell/contract';
import type { Notice } from '@nextbell/contract/campusStatus';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { formatRelativeDate, formatTimeRange, joinList, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useToday } from '@/shared/runtime/useNow';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { getLibraryDay, type LibraryCalendar, type LibraryDay } from '../model/openingHours';

const DAY_COUNT = 7;
const UNDATED_NOTICE_DAYS = 14;

function isCurrentNotice({ intervals, publishedDate }: Notice, today: SchoolDate): boolean {
  if (intervals.length > 0) return intervals.some(({ end }) => end > toInstant(today));
  return publishedDate === null || addDays(publishedDate, UNDATED_NOTICE_DAYS) >= today;
}

function DayRow({ label, day }: { label: string; day: LibraryDay }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openIntervals, reason } = day;
  return (
    <Row accessible gap={12} style={styles.row}>
      <Column isFlexible>
        <Text variant="strong">{label}</Text>
        {reason && (
          <TranslatedText variant="caption" color="quiet" numberOfLines={2}>
            {localizeText(reason)}
          </TranslatedText>
        )}
      </Column>
      {openIntervals?.length === 0 ? (
        <Badge tone="orange" label={t('library.state.closed')} />
      ) : (
        <Text color="soft" align="right" isTabular style={styles.hours}>
          {openIntervals
            ? joinList(openIntervals.map(formatTimeRange))
            : t('library.state.unknown')}
        </Text>
      )}
    </Row>
  );
}

export function OpeningHoursSection({
  calendar,
  campusId,
}: {
  calendar: LibraryCalendar;
  campusId: CampusId;
}): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const today = useToday();
  const dates = listDates({ startDate: today, endDate: addDays(today, DAY_COUNT - 1) });
  const notices = calendar.notices.filter(notice => isCurrentNotice(notice, today));
  return (
    <Section title={t('library.home.hours')}>
      <RowGroup>
        {dates.map(date => (
          <DayRow
            key={date}
            label={formatRelativeDate(date, today)}
            day={getLibraryDay(calendar, campusId, date)}
          />
        ))}
      </RowGroup>
      {notices.length > 0 && (
        <RowGroup>
          {notices.map(notice => (
            <TranslatedRow
              key={notice.id}
              role="link"
              icon="megaphone-outline"
              tone="purple"
              title={notice.title}
              subtitle={t('library.home.announcement')}
              onPress={() => openUrl(notice.url)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: 44, paddingHorizontal: 16, paddingVertical: 8 },
  hours: { maxWidth: '60%' },
}));
