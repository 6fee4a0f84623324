import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Card } from '@/shared/design-system/Card';
import { Column, Row } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatStudiedCourse, getCourseTone } from '../model/presentation';
import type { CourseTotal } from '../model/statistics';

export function CourseTotals({ totals }: { totals: CourseTotal[] }): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  if (totals.length === 0) return null;
  const maxMinutes = Math.max(...totals.map(total => total.minutes));

  return (
    <Section title={t('timer.bySubject')}>
      <Card>
        {totals.map(({ course, minutes }) => (
          <Column key={course?.id ?? ''} gap={6}>
            <Row>
              <Column isFlexible>
                <Text variant="strong">{formatStudiedCourse(course)}</Text>
              </Column>
              <Text color="quiet">{formatMinutes(minutes)}</Text>
            </Row>
            <ProgressBar
              label={formatStudiedCourse(course)}
              fraction={minutes / maxMinutes}
              tone={getCourseTone(schedule, course)}
            />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
