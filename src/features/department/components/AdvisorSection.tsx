import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceSheet } from '@/shared/design-system/ChoiceSheet';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { advisorNameRecord } from '../data/faculty';
import type { Teacher } from '../model/teachers';
import { TeacherRow } from './TeacherRow';

export function AdvisorSection({
  advisor,
  teachers,
}: {
  advisor: Teacher | null;
  teachers: Teacher[];
}): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const [isChoosing, setIsChoosing] = useState(false);
  const openChoices = (): void => setIsChoosing(true);
  if (!advisor && teachers.length === 0) return null;

  return (
    <Section
      title={t('department.advisor.title')}
      action={advisor ? { label: t('department.advisor.change'), onPress: openChoices } : undefined}
    >
      <RowGroup>
        {advisor ? (
          <TeacherRow teacher={advisor} detail={advisor.facultyMember?.office} />
        ) : (
          <ListRow
            icon="person-add-outline"
            title={t('department.advisor.choose')}
            onPress={openChoices}
          />
        )}
      </RowGroup>
      {isChoosing && (
        <ChoiceSheet
          label={t('department.advisor.choose')}
          options={[
            ...teachers.map(({ name }) => ({ value: name, label: name })),
            { value: null, label: t('department.advisor.reset') },
          ]}
          value={advisor?.name ?? null}
          onChange={name => runAction(records.update(advisorNameRecord, () => name))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
