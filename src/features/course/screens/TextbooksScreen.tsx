import type { ReactNode } from 'react';
import { TimetableStatus, useSchedule } from '@/features/schedule';
import { getSyllabusQuery, type Syllabus } from '@/features/syllabus';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { createSerialQueue } from '@/shared/runtime/serialQueue';
import { formatCourseName } from '@/shared/schedule/format';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { useRecords } from '@/shared/storage/useRecord';
import { TextbookRow } from '../components/TextbookRow';
import { formatTextbookList, groupByRequirement, listTermTextbooks } from '../model/termTextbooks';

// The screen needs every course's syllabus. They are fetched one at a time, to spare the SIS.
const enqueueFetch = createSerialQueue();

/** Fetches the course's syllabus, and shows what it contributed. */
function CourseStatusRow({ course }: { course: ScheduledCourse }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const query = getSyllabusQuery(course);
  const { data: syllabus, errorCode } = useCachedQuery({
    ...query,
    fetch: runtime => enqueueFetch(() => query.fetch(runtime)),
  });

  function describeStatus(): string {
    if (!syllabus) return t(errorCode ? `errors.${errorCode}` : 'common.loading');
    if (!syllabus.isPublished) return t('course.syllabus.unpublished');
    const count = syllabus.textbooks.length;
    return count > 0
      ? t('course.syllabus.textbooks.count', { count })
      : t('course.syllabus.textbooks.none');
  }

  return (
    <ListRow
      icon={!syllabus && errorCode ? 'cloud-offline-outline' : 'document-text-outline'}
      tone={course.tone}
      title={formatCourseName(course)}
      subtitle={describeStatus()}
      onPress={() => navigate('course', { id: course.id, tab: 'syllabus' })}
    />
  );
}

export function TextbooksScreen(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().device;
  const schedule = useSchedule(useTermParam());
  const { termId, courses, hasTimetable } = schedule;
  const syllabusByCourseId = useRecords<Record<string, Syllabus | null>>(
    Object.fromEntries(courses.map(course => [course.id, getSyllabusQuery(course).record])),
  );
  const readCount = Object.values(syllabusByCourseId).filter(Boolean).length;
  const books = listTermTextbooks(courses, syllabusByCourseId);

  return (
    <Screen
      title={t('course.syllabus.textbooks.title')}
      isRefreshable
      actions={
        books.length > 0 && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => runAction(sharing.shareText(formatTextbookList(termId, books)))}
          />
        )
      }
    >
      {courses.length > 0 && (
        <Column gap={2}>
          <Text variant="title">
            {t('course.syllabus.textbooks.count', { count: books.length })}
          </Text>
          <Text color="quiet">
            {joinDetails(
              termId,
              t('course.syllabus.textbooks.syllabusesRead', {
                readCount,
                totalCount: courses.length,
              }),
            )}
          </Text>
        </Column>
      )}
      <Deferred>
        <TimetableStatus schedule={schedule} />
        {groupByRequirement(books).map(group => (
          <Section key={group.title} title={group.title}>
            <RowGroup>
              {group.books.map(book => (
                <TextbookRow
                  key={book.id}
                  textbook={book}
                  tone={book.courses[0]?.tone ?? 'accent'}
                  label={joinList(book.courses.map(formatCourseName))}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        {courses.length > 0 && (
          <Section title={t('course.syllabus.textbooks.byCourse')}>
            <RowGroup>
              {courses.map(course => (
                <CourseStatusRow key={course.id} course={course} />
              ))}
            </RowGroup>
          </Section>
        )}
        {courses.length === 0 && hasTimetable && (
          <EmptyState
            icon="book-outline"
            title={t('timetable.emptyTerm')}
            message={t('timetable.emptyTermMessage', { term: termId })}
          />
        )}
      </Deferred>
    </Screen>
  );
}
