import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Text } from '@/shared/design-system/Text';
import { useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import type { Teacher } from '../model/teachers';

/** The teacher's initial, in the tone of the student's course with them. */
export function TeacherAvatar({
  teacher,
  isLarge = false,
}: {
  teacher: Teacher;
  isLarge?: boolean;
}): ReactNode {
  const tone = teacher.courses[0]?.tone ?? 'neutral';
  const backgroundColor = useTheme().tones[tone].tint;
  const size = isLarge ? 72 : 40;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor }}
    >
      <Text variant={isLarge ? 'display' : 'section'} color={tone} allowFontScaling={false}>
        {Array.from(teacher.name)[0]}
      </Text>
    </Column>
  );
}

export function TeacherRow({
  teacher,
  detail,
}: {
  teacher: Teacher;
  detail?: string | null;
}): ReactNode {
  useTranslation();
  const navigate = useNavigate();
  const { name, facultyMember, courses } = teacher;
  const subjects = joinList(courses.map(formatCourseName)) || facultyMember?.expertise;
  return (
    <ListRow
      leading={<TeacherAvatar teacher={teacher} />}
      title={name}
      subtitle={joinDetails(facultyMember?.rank, detail ?? subjects)}
      onPress={() => navigate('teacher', { name })}
    />
  );
}
