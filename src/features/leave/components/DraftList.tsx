import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ConfirmSheet } from '@/shared/design-system/ConfirmSheet';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { deleteDraft, leaveStateRecord } from '../data/leaveState';
import { useKindName } from '../data/useDisplayTexts';
import { getKindLabel, type LeaveDraft } from '../model/draft';
import { formatDateList, formatLeaveDates } from '../model/format';

interface DraftRowProps {
  draft: LeaveDraft;
  isUnconfirmed: boolean;
  onDelete: () => void;
}

function DraftRow({ draft, isUnconfirmed, onDelete }: DraftRowProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const kindName = useKindName(getKindLabel(draft));
  return (
    <ListRow
      icon="create-outline"
      tone="neutral"
      title={formatDateList(draft.days) || formatLeaveDates(draft)}
      subtitle={joinDetails(
        t(isUnconfirmed ? 'leave.draft.unconfirmed' : 'leave.draft.notSent'),
        kindName,
      )}
      accessory={
        <IconButton icon="trash-outline" label={t('leave.draft.delete')} onPress={onDelete} />
      }
      onPress={() => navigate('leaveForm', { draft: draft.id })}
    />
  );
}

export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { drafts, unconfirmedWrites } = useRecord(leaveStateRecord);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const unconfirmedIds = unconfirmedWrites.map(({ day }) => day.draftId);

  return (
    <>
      {drafts.length > 0 && (
        <Section title={t('leave.draft.title')}>
          <RowGroup>
            {drafts.map(draft => (
              <DraftRow
                key={draft.id}
                draft={draft}
                isUnconfirmed={unconfirmedIds.includes(draft.id)}
                onDelete={() => setDeletingId(draft.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {deletingId !== null && (
        <ConfirmSheet
          title={t('leave.draft.delete')}
          message={t('leave.draft.deleteWarning')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteDraft(runtime, deletingId)}
          onClose={() => setDeletingId(null)}
        />
      )}
    </>
  );
}
