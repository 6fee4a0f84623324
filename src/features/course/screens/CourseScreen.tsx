import { termIdSchema } from '@nextbell/contract';
import { Fragment, type ReactNode } from 'react';
import { CourseFolder } from '@/features/folders';
import { formatSlots, ScheduleRefresh, useSchedule } from '@/features/schedule';
import { CourseTasks } from '@/features/tasks';
import { Badge } from '@/shared/design-system/Badge';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { Text } from '@/shared/design-system/Text';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import { CourseChooser } from '../components/CourseChooser';
import { InfoTab } from '../components/InfoTab';
import { SyllabusTab } from '../components/SyllabusTab';
import { COURSE_TABS, type CourseTabProps } from '../components/tabProps';

function CourseHeader({ schedule, course }: CourseTabProps): ReactNode {
  const { t } = useTranslation();
  const title = formatCourseName(course);
  return (
    <Column gap={10}>
      <Row wraps>
        <Badge tone={course.tone} label={t(`schedule.category.${course.category}`)} />
        <Badge tone="neutral" label={t('schedule.credits', { count: course.credits })} />
        <Badge tone="neutral" label={joinDetails(course.termId, course.code)} />
      </Row>
      <Column gap={2}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="quiet">
          {joinDetails(title !== course.name && course.name, formatSlots(schedule, course.slots))}
        </Text>
      </Column>
    </Column>
  );
}

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const params = useDestinationParams();
  // A course's id starts with its term.
  const schedule = useSchedule(termIdSchema.safeParse(String(params.id).split(':')[0]).data);
  const course = schedule.courses.find(({ id }) => id === params.id);
  const tab = COURSE_TABS.find(name => name === params.tab) ?? 'info';

  return (
    <Screen title={t('course.title')} isRefreshable>
      <ScheduleRefresh schedule={schedule} />
      {course ? (
        <>
          <CourseHeader schedule={schedule} course={course} />
          <Segments
            label={t('course.title')}
            options={COURSE_TABS.map(name => ({ value: name, label: t(`course.tabs.${name}`) }))}
            value={tab}
            onChange={name => navigate('course', { ...params, tab: name })}
          />
          <Fragment key={course.id}>
            {tab === 'info' && <InfoTab schedule={schedule} course={course} />}
            {tab === 'syllabus' && <SyllabusTab schedule={schedule} course={course} />}
            {tab === 'folder' && <CourseFolder course={course} />}
            {tab === 'tasks' && <CourseTasks course={course} />}
          </Fragment>
        </>
      ) : (
        <CourseChooser schedule={schedule} hasUnknownId={params.id !== undefined} />
      )}
    </Screen>
  );
}
