import type { RollEntry } from '@nextbell/contract/attendance';
import memoizeOne from 'memoize-one';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { ProgressRing } from '@/shared/design-system/ProgressRing';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import {
  findCoursesAt,
  getAbsenceLimit,
  listCourseAttendance,
  type CourseAttendance,
} from '../model/absences';
import { formatAbsencesLeft } from '../model/format';

const RING_SIZE = 96;
const getAttendanceList = memoizeOne(listCourseAttendance);

function NearestCourseCard({ attendance }: { attendance: CourseAttendance }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { course, absentCount, limit, leftCount, isNearLimit } = attendance;
  const tone = isNearLimit ? 'red' : 'accent';
  const warning = t(leftCount < 0 ? 'attendance.talkToTeacher' : 'attendance.nearLimit');
  return (
    <Card role={isNearLimit ? 'alert' : undefined}>
      <Row gap={20}>
        {!isLargeText && (
          <ProgressRing size={RING_SIZE} tone={tone} fraction={absentCount / limit}>
            <Text variant="title">{absentCount}</Text>
            <Footnote>{t('attendance.ofLimit', { limit })}</Footnote>
          </ProgressRing>
        )}
        <Column isFlexible align="flex-start" gap={6}>
          <Column>
            <Footnote>{formatCourseName(course)}</Footnote>
            <Text variant="headline">{formatAbsencesLeft(leftCount)}</Text>
          </Column>
          <Badge tone={tone} label={isNearLimit ? warning : t('attendance.allClear')} />
        </Column>
      </Row>
    </Card>
  );
}

function CourseLimitRow({ attendance }: { attendance: CourseAttendance }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const { course, absentCount, limit, leftCount, isNearLimit, ambiguousCount } = attendance;
  const usage = t('attendance.used', { used: absentCount, limit });
  return (
    <Touchable style={styles.row} onPress={() => navigate('course', { id: course.id })}>
      <Row>
        <Column isFlexible gap={2}>
          <Text variant="strong">{formatCourseName(course)}</Text>
          <Footnote>
            {joinDetails(
              usage,
              ambiguousCount > 0 && t('attendance.ambiguous', { periods: ambiguousCount }),
            )}
          </Footnote>
        </Column>
        <Badge
          tone={isNearLimit ? 'red' : 'neutral'}
          label={t(leftCount < 0 ? 'attendance.over' : 'attendance.left', {
            periods: Math.abs(leftCount),
          })}
        />
      </Row>
      <ProgressBar
        label={usage}
        tone={isNearLimit ? 'red' : course.tone}
        fraction={absentCount / limit}
      />
    </Touchable>
  );
}

function CourseLimitList({
  schedule,
  attendanceList,
}: {
  schedule: Schedule;
  attendanceList: CourseAttendance[];
}): ReactNode {
  const { t } = useTranslation();
  const unlimitedCourses = schedule.courses.filter(
    course => getAbsenceLimit(schedule, course) === null,
  );
  return (
    <Section title={t('attendance.byCourse')} detail={schedule.termId}>
      <RowGroup>
        {attendanceList.map(attendance => (
          <CourseLimitRow key={attendance.course.id} attendance={attendance} />
        ))}
        {unlimitedCourses.map(course => (
          <ListRow
            key={course.id}
            title={formatCourseName(course)}
            subtitle={t('schedule.noFixedTime')}
            value={t('attendance.noLimit')}
          />
        ))}
      </RowGroup>
      <Footnote>{t('attendance.method', { weeks: schedule.term?.weekCount })}</Footnote>
    </Section>
  );
}

interface CourseLimitsProps {
  schedule: Schedule;
  entries: RollEntry[];
}

function UnmatchedAbsencesBanner({ schedule, entries }: CourseLimitsProps): ReactNode {
  const { t } = useTranslation();
  const count = entries.filter(
    ({ kind, date, period }) =>
      kind === 'absent' && findCoursesAt(schedule, date, period).length === 0,
  ).length;
  return count > 0 && <Banner tone="orange" title={t('attendance.unmatched', { count })} />;
}

export function CourseLimits({ schedule, entries }: CourseLimitsProps): ReactNode {
  const { t } = useTranslation();
  const attendanceList = getAttendanceList(schedule, entries);
  const [nearest] = attendanceList;

  if (!nearest) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('attendance.noCourses.title')}
        message={t('attendance.noCourses.message')}
      />
    );
  }

  return (
    <>
      <NearestCourseCard attendance={nearest} />
      <Deferred>
        <UnmatchedAbsencesBanner schedule={schedule} entries={entries} />
        <CourseLimitList schedule={schedule} attendanceList={attendanceList} />
      </Deferred>
    </>
  );
}

const useStyles = createStyles(() => ({
  row: { gap: 10, paddingHorizontal: 16, paddingVertical: 14 },
}));
