import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/shared/design-system/Card';
import { ConfirmSheet } from '@/shared/design-system/ConfirmSheet';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { joinDetails } from '@/shared/i18n/format';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { deleteDraft, leaveStateRecord } from '../data/leaveState';
import { getKindLabel } from '../model/draft';
import { formatDateList, formatKind, formatLeaveDates } from '../model/format';

export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const { drafts, unconfirmedWrites } = useRecord(leaveStateRecord);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const unconfirmedIds = unconfirmedWrites.map(({ day }) => day.draftId);

  return (
    <>
      {drafts.length > 0 && (
        <Section title={t('leave.draft.title')}>
          <RowGroup>
            {drafts.map(draft => (
              <ListRow
                key={draft.id}
                icon="create-outline"
                tone="neutral"
                title={formatDateList(draft.days) || formatLeaveDates(draft)}
                subtitle={joinDetails(
                  t(
                    unconfirmedIds.includes(draft.id)
                      ? 'leave.draft.unconfirmed'
                      : 'leave.draft.notSent',
                  ),
                  formatKind(getKindLabel(draft)),
                )}
                accessory={
                  <IconButton
                    icon="trash-outline"
                    label={t('leave.draft.delete')}
                    onPress={() => setDeletingId(draft.id)}
                  />
                }
                onPress={() => navigate('leaveForm', { draft: draft.id })}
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
