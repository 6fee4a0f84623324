import type { ReactNode } from 'react';
import { CourseAbsenceCard } from '@/features/attendance';
import { NextExamCard } from '@/features/exams';
import { CourseSettings, useSchedule } from '@/features/schedule';
import { getSyllabusQuery } from '@/features/syllabus';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Row } from '@/shared/design-system/Layout';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { Deferred } from '@/shared/runtime/Deferred';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { CourseFacts } from './CourseFacts';
import { RelatedNotices } from './RelatedNotices';
import { GradingSection, TextbookSection } from './SyllabusSections';
import type { CourseTabProps } from './tabProps';

export function InfoTab({ schedule, course }: CourseTabProps): ReactNode {
  const result = useCachedQuery(getSyllabusQuery(course));
  const isCurrentTerm = course.termId === useSchedule().termId;
  return (
    <>
      {isCurrentTerm && (
        <Row wraps gap={12} align="stretch">
          <NextExamCard course={course} />
          <CourseAbsenceCard course={course} />
        </Row>
      )}
      <Deferred>
        <CourseFacts schedule={schedule} course={course} officeHours={result.data?.officeHours} />
        <QueryState result={result} skeleton={<SkeletonRows rowCount={2} />}>
          {syllabus => (
            <>
              <TranslationNotice />
              <GradingSection course={course} syllabus={syllabus} />
              <TextbookSection
                course={course}
                textbooks={syllabus.textbooks.filter(book => book.isRequired)}
              />
            </>
          )}
        </QueryState>
        <RelatedNotices schedule={schedule} course={course} />
        <CourseSettings schedule={schedule} course={course} />
      </Deferred>
    </>
  );
}
