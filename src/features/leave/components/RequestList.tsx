import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { joinDetails } from '@/shared/i18n/format';
import { formatKind, formatLeaveDates } from '../model/format';
import type { DetailedRequest } from '../model/requests';
import { RequestSheet } from './RequestSheet';

const STYLE_BY_STATUS = {
  submitted: { icon: 'hourglass-outline', tone: 'orange' },
  approved: { icon: 'checkmark-outline', tone: 'green' },
  rejected: { icon: 'close-outline', tone: 'red' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

export function RequestList({ requests }: { requests: DetailedRequest[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRequest = requests.find(({ id }) => id === selectedId);
  if (requests.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        tone="blue"
        title={t('leave.empty.title')}
        message={t('leave.empty.message')}
      />
    );
  }

  return (
    <Section title={t('leave.requests')}>
      <RowGroup>
        {requests.map(request => (
          <ListRow
            key={request.id}
            {...STYLE_BY_STATUS[request.status]}
            title={formatLeaveDates(request)}
            subtitle={joinDetails(
              request.kindLabel && formatKind(request.kindLabel),
              request.reason,
            )}
            trailing={
              <Badge
                tone={STYLE_BY_STATUS[request.status].tone}
                label={t(`leave.status.${request.status}`)}
              />
            }
            onPress={() => setSelectedId(request.id)}
          />
        ))}
      </RowGroup>
      {selectedRequest && (
        <RequestSheet request={selectedRequest} onClose={() => setSelectedId(null)} />
      )}
    </Section>
  );
}
