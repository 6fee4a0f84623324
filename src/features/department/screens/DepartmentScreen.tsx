import type { Department } from '@nextbell/contract/campus/sitePages';
import type { ReactNode } from 'react';
import { FeedQueryState, listUniquePosts } from '@/features/boards';
import { profileQuery, useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRecord } from '@/shared/storage/useRecord';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { AdvisorSection } from '../components/AdvisorSection';
import { DepartmentCard } from '../components/DepartmentCard';
import { DepartmentNews } from '../components/DepartmentNews';
import { DepartmentTools } from '../components/DepartmentTools';
import { TeacherRow } from '../components/TeacherRow';
import { advisorNameRecord, facultyTopic } from '../data/faculty';
import {
  buildTeacher,
  findClassAdvisor,
  findDepartment,
  listTeachers,
  type Teacher,
} from '../model/teachers';

function TeacherSection({ title, teachers }: { title: string; teachers: Teacher[] }): ReactNode {
  if (teachers.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {teachers.map(teacher => (
          <TeacherRow key={teacher.name} teacher={teacher} />
        ))}
      </RowGroup>
    </Section>
  );
}

function DepartmentDetails({
  className,
  tools,
}: {
  className: string;
  tools: Department['tools'] | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { courses } = useSchedule();
  const facultyResult = useCachedQuery(facultyTopic.query);
  const chosenAdvisorName = useRecord(advisorNameRecord);

  const faculty = listUniquePosts(facultyResult.data);
  const teachers = listTeachers(faculty, courses);
  const advisorName = chosenAdvisorName ?? findClassAdvisor(faculty, className)?.name;

  return (
    <>
      <TranslationNotice />
      <AdvisorSection
        advisor={advisorName ? buildTeacher(advisorName, faculty, courses) : null}
        teachers={teachers}
      />
      {tools && <DepartmentTools tools={tools} />}
      <DepartmentNews />
      {facultyResult.errorCode !== 'offline' && <FeedQueryState result={facultyResult} />}
      <TeacherSection
        title={t('department.faculty')}
        teachers={teachers.filter(teacher => teacher.facultyMember)}
      />
      <TeacherSection
        title={t(faculty.length > 0 ? 'department.otherTeachers' : 'department.myTeachers')}
        teachers={teachers.filter(teacher => !teacher.facultyMember)}
      />
    </>
  );
}

export function DepartmentScreen(): ReactNode {
  const { t } = useTranslation();
  const profileResult = useCachedQuery(profileQuery);
  const profile = profileResult.data;
  const department = findDepartment(profile?.department ?? '');

  return (
    <Screen title={t('department.title')} isRefreshable>
      <QueryState result={profileResult}>
        {data => <DepartmentCard profile={data} department={department} />}
      </QueryState>
      <Deferred>
        <DepartmentDetails className={profile?.className ?? ''} tools={department?.tools} />
      </Deferred>
    </Screen>
  );
}
