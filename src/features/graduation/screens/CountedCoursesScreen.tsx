import { useState, type ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceSheet } from '@/shared/design-system/ChoiceSheet';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Footnote } from '@/shared/design-system/Footnote';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { sumCredits } from '@/shared/schedule/credits';
import { formatCourseName } from '@/shared/schedule/format';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { CategoryRings } from '../components/CategoryRings';
import { useUpdateAuditSettings } from '../data/settings';
import { useAudit } from '../data/useAudit';
import type { Audit } from '../model/audit';
import { listGroups, type AuditCourse } from '../model/courses';
import { formatGroup } from '../model/labels';

const APPEARANCE_BY_STANDING = {
  earned: { icon: 'checkmark', tone: 'green' },
  inProgress: { icon: 'hourglass-outline', tone: 'blue' },
  trial: { icon: 'flask-outline', tone: 'neutral' },
} as const;

interface GroupSectionProps {
  title: string;
  courses: AuditCourse[];
  onSelect: (course: AuditCourse) => void;
}

function GroupSection({ title, courses, onSelect }: GroupSectionProps): ReactNode {
  const { t } = useTranslation();
  if (courses.length === 0) return null;
  const earnedCredits = sumCredits(courses.filter(course => course.standing === 'earned'));
  return (
    <Section title={title} detail={t('graduation.courses.earned', { credits: earnedCredits })}>
      <RowGroup>
        {courses.map(course => (
          <TranslatedRow
            key={course.subjectId}
            {...APPEARANCE_BY_STANDING[course.standing]}
            title={formatCourseName(course)}
            subtitle={joinDetails(course.termId, t('schedule.credits', { count: course.credits }))}
            trailing={
              course.standing !== 'earned' && (
                <Badge
                  tone={APPEARANCE_BY_STANDING[course.standing].tone}
                  label={t(`graduation.standing.${course.standing}`)}
                />
              )
            }
            onPress={() => onSelect(course)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CourseGroups({ audit }: { audit: Audit }): ReactNode {
  const { courses, rules } = audit;
  const { t } = useTranslation();
  const updateSettings = useUpdateAuditSettings();
  const [selectedCourse, setSelectedCourse] = useState<AuditCourse | null>(null);
  const options = listGroups(rules).map(value => ({ value, label: formatGroup(value, rules) }));

  function moveCourse({ subjectId }: AuditCourse, group: string): void {
    runAction(
      updateSettings(settings => ({
        groupBySubjectId: { ...settings.groupBySubjectId, [subjectId]: group },
      })),
    );
  }

  return (
    <>
      <Text color="quiet">{t('graduation.courses.hint')}</Text>
      <TranslationNotice />
      {options.map(({ value, label }) => (
        <GroupSection
          key={value}
          title={label}
          courses={courses.filter(course => course.group === value)}
          onSelect={setSelectedCourse}
        />
      ))}
      <Footnote>{t('graduation.courses.method')}</Footnote>
      {selectedCourse && (
        <ChoiceSheet
          label={t('graduation.courses.countAs', { course: formatCourseName(selectedCourse) })}
          options={options}
          value={selectedCourse.group}
          onChange={group => moveCourse(selectedCourse, group)}
          onClose={() => setSelectedCourse(null)}
        />
      )}
    </>
  );
}

function CountedCourses({ audit }: { audit: Audit }): ReactNode {
  const { t } = useTranslation();
  if (audit.courses.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title={t('graduation.courses.empty')}
        message={t('grades.empty.message')}
      />
    );
  }

  return (
    <>
      <CategoryRings audit={audit} />
      <Deferred>
        <CourseGroups audit={audit} />
      </Deferred>
    </>
  );
}

export function CountedCoursesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('graduation.courses.title')} isRefreshable>
      <QueryState result={useAudit()}>{audit => <CountedCourses audit={audit} />}</QueryState>
    </Screen>
  );
}
