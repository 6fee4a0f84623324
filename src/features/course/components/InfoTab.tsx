import type { ReactNode } from 'react';
import { CourseSettings } from '@/features/schedule';
import { getSyllabusQuery } from '@/features/syllabus';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { Deferred } from '@/shared/runtime/Deferred';
import { CourseFacts } from './CourseFacts';
import { RelatedNotices } from './RelatedNotices';
import { GradingSection, TextbookSection } from './SyllabusSections';
import type { CourseTabProps } from './tabProps';

export function InfoTab({ schedule, course }: CourseTabProps): ReactNode {
  const result = useCachedQuery(getSyllabusQuery(course));
  return (
    <>
      <CourseFacts schedule={schedule} course={course} officeHours={result.data?.officeHours} />
      <Deferred>
        <QueryState result={result} skeleton={<SkeletonRows rowCount={2} />}>
          {syllabus => (
            <>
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
