import type { Timetable } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useCatalog } from '@/features/offerings';
import { formatSlots } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { COURSE_TONES } from '@/shared/design-system/tokens';
import { WeekGrid, type WeekGridBlock } from '@/shared/design-system/WeekGrid';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { getLookupTimetableQuery, type TimetableKind } from '../data/lookupQueries';

interface LookupTimetableProps {
  schedule: Schedule;
  kind: TimetableKind;
  id: string;
}

function TimetableContent({
  schedule,
  kind,
  timetable,
}: LookupTimetableProps & { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  // The lookup pages have no English names, but a stored catalog does.
  const { catalog } = useCatalog(schedule.termId, { isEnabled: false });
  const titles = useTranslatedTexts(
    timetable.courses.map(({ id, name }) =>
      formatCourseName(catalog.offeringById.get(id) ?? { name, nameEn: null }),
    ),
  );
  const courses = timetable.courses.map((course, index) => ({
    ...course,
    title: titles[index] ?? course.name,
    tone: COURSE_TONES[index % COURSE_TONES.length] ?? 'green',
  }));
  if (courses.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('lookups.noCoursesTitle')}
        message={t('lookups.noCoursesMessage')}
      />
    );
  }

  const blocks = courses.flatMap(({ id, title, tone, teachers, slots }) =>
    slots.map((slot, index): WeekGridBlock => ({
      ...slot,
      id: `${id}/${index}`,
      title,
      tone,
      caption: kind === 'room' ? joinList(teachers) : slot.rooms[0]?.label,
    })),
  );
  const campusId = courses.flatMap(course => course.slots)[0]?.campusId ?? schedule.homeCampusId;
  return (
    <>
      {timetable.skippedRowCount > 0 && (
        <Banner
          tone="orange"
          title={t('offerings.skippedRows', { count: timetable.skippedRowCount })}
        />
      )}
      {blocks.length > 0 && (
        <WeekGrid blocks={blocks} bellTimes={schedule.campusData.campuses[campusId].bellTimes} />
      )}
      <Deferred>
        <TranslationNotice />
        <Section
          title={t('schedule.courseCount', { count: courses.length })}
          detail={schedule.termId}
        >
          <RowGroup>
            {courses.map(course => (
              <ListRow
                key={course.id}
                icon="book-outline"
                tone={course.tone}
                title={course.title}
                subtitle={joinDetails(
                  formatSlots(schedule, course.slots),
                  kind !== 'room' && course.slots[0]?.rooms[0]?.label,
                  kind !== 'teacher' && joinList(course.teachers),
                  course.className,
                )}
              />
            ))}
          </RowGroup>
        </Section>
      </Deferred>
    </>
  );
}

export function LookupTimetable(props: LookupTimetableProps): ReactNode {
  const result = useCachedQuery(
    getLookupTimetableQuery(props.schedule.termId, props.kind, props.id),
  );
  return (
    <QueryState result={result}>
      {timetable => <TimetableContent {...props} timetable={timetable} />}
    </QueryState>
  );
}
