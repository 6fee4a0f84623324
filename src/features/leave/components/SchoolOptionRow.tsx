import { getLeaveType } from '@nextbell/contract/leave';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { leaveOptionsQuery } from '../data/queries';
import type { LeaveDraft } from '../model/draft';

interface SchoolOptionRowProps {
  field: 'officialGround' | 'otherKindLabel';
  draft: LeaveDraft;
  onChange: (changes: Partial<LeaveDraft>) => void;
}

/** A choice whose options come from the school's own form. */
export function SchoolOptionRow({ field, draft, onChange }: SchoolOptionRowProps): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(leaveOptionsQuery);
  const { kindLabels = [], officialGrounds = [] } = result.data ?? {};
  const otherKindLabels = kindLabels.filter(label => getLeaveType(label) === 'other');
  const values = field === 'officialGround' ? officialGrounds : otherKindLabels;
  const labels = useTranslatedTexts(values);
  return (
    <QueryState result={result} skeleton={<SkeletonRows rowCount={1} />}>
      {() => (
        <RowGroup>
          <ChoiceRow
            label={t(`leave.form.${field}`)}
            options={values.map((value, index) => ({ value, label: labels[index] ?? value }))}
            value={draft[field]}
            onChange={value => onChange({ [field]: value })}
          />
        </RowGroup>
      )}
    </QueryState>
  );
}
