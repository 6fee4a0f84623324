import { memo, useState, type ReactNode } from 'react';
import { formatSlots, OwnEntrySheet } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import type { IconName } from '@/shared/design-system/Icon';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseLoad, formatCourseName } from '@/shared/schedule/format';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import { TermLinkRow } from './MenuSheets';

interface CourseSectionProps {
  title: string;
  icon: IconName;
  courses: ScheduledCourse[];
}

function CourseSection({ title, icon, courses }: CourseSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  if (courses.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {courses.map(course => (
          <ListRow
            key={course.id}
            icon={icon}
            tone={course.tone}
            title={formatCourseName(course)}
            subtitle={joinDetails(
              t('schedule.credits', { count: course.credits }),
              joinList(course.teachers),
            )}
            onPress={() => navigate('course', { id: course.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function OwnEntrySection({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ entryId?: string } | null>(null);
  return (
    <Section title={t('timetable.ownEntries')}>
      <RowGroup>
        {schedule.ownEntries.map(entry => (
          <ListRow
            key={entry.id}
            icon="repeat-outline"
            tone={entry.tone}
            title={entry.name}
            subtitle={formatSlots(schedule, entry.slots)}
            onPress={() => setEditor({ entryId: entry.id })}
          />
        ))}
        <ListRow
          icon="add-outline"
          title={t('schedule.ownEntry.add')}
          subtitle={t('timetable.ownEntriesHint')}
          onPress={() => setEditor({})}
        />
      </RowGroup>
      {editor && (
        <OwnEntrySheet termId={schedule.termId} {...editor} onClose={() => setEditor(null)} />
      )}
    </Section>
  );
}

/** What the grid does not show. Memoized, because none of it depends on the week. */
export const CourseSections = memo(function CourseSections({
  schedule,
}: {
  schedule: Schedule;
}): ReactNode {
  const { t } = useTranslation();
  const { courses, termId } = schedule;
  return (
    <>
      <CourseSection
        title={t('schedule.noFixedTime')}
        icon="hourglass-outline"
        courses={courses.filter(course => course.slots.length === 0 && !course.isHidden)}
      />
      <CourseSection
        title={t('timetable.hidden')}
        icon="eye-off-outline"
        courses={courses.filter(course => course.isHidden)}
      />
      <OwnEntrySection schedule={schedule} />
      <Section title={t('timetable.term')} detail={formatCourseLoad(courses)}>
        <RowGroup>
          <TermLinkRow id="calendar" termId={termId} />
          <TermLinkRow id="textbooks" termId={termId} />
        </RowGroup>
      </Section>
    </>
  );
});
