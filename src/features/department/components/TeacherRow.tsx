import type { ReactNode } from 'react';
import { ListRow } from '@/shared/design-system/ListRow';
import { Monogram } from '@/shared/design-system/Monogram';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { SelectableRow } from '@/shared/navigation/SelectableRow';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import type { Teacher } from '../model/teachers';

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
  const subtitle = useTranslatedText(joinDetails(facultyMember?.rank, detail ?? subjects));
  return (
    <SelectableRow link={{ id: 'teacher', params: { name } }}>
      <ListRow
        leading={<Monogram name={name} tone={courses[0]?.tone} />}
        title={name}
        subtitle={subtitle}
        onPress={() => navigate('teacher', { name })}
      />
    </SelectableRow>
  );
}
