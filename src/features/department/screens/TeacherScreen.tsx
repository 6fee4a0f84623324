import type { ReactNode } from 'react';
import { FeedStatus, listUniquePosts } from '@/features/boards';
import { CourseListSection } from '@/features/course';
import { useSchedule } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { SyllabusOfficeHours } from '../components/SyllabusOfficeHours';
import { TeacherCard } from '../components/TeacherCard';
import { TeacherContacts } from '../components/TeacherContacts';
import { facultyTopic } from '../data/faculty';
import { buildTeacher } from '../model/teachers';

export function TeacherScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openUrl = useOpenUrl();
  const name = useDestinationParams().name?.trim();
  const schedule = useSchedule();
  const result = useCachedQuery(facultyTopic.query);

  if (!name) {
    return (
      <Screen title={t('department.teacher.title')}>
        <EmptyState
          icon="people-outline"
          title={t('department.teacher.choose')}
          action={{ label: t('common.seeAll'), onPress: () => navigate('department') }}
        />
      </Screen>
    );
  }

  const teacher = buildTeacher(name, listUniquePosts(result.data), schedule.courses);
  const member = teacher.facultyMember;
  // A co-taught course's syllabus could state another teacher's hours.
  const soleTaughtCourse = teacher.courses.find(course => course.teachers.length === 1);
  return (
    <Screen
      title={t('department.teacher.title')}
      isRefreshable
      actions={
        member && (
          <IconButton
            icon="open-outline"
            label={t('news.article.openOriginal')}
            onPress={() => openUrl(member.url)}
          />
        )
      }
    >
      <TeacherCard teacher={teacher} schedule={schedule} />
      <FeedStatus result={result} />
      {member && <TeacherContacts member={member} />}
      {!member?.officeHours && soleTaughtCourse && (
        <SyllabusOfficeHours course={soleTaughtCourse} />
      )}
      {!member && result.data && (
        <Banner
          icon="information-circle-outline"
          title={t('department.teacher.noContact')}
          message={t('department.teacher.noContactHint')}
        />
      )}
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('department.teacher.timetable')}
        onPress={() => navigate('lookups', { teacher: name })}
      />
      <CourseListSection
        title={t('department.teacher.courses')}
        schedule={schedule}
        courses={teacher.courses}
      />
    </Screen>
  );
}
