import { useState, type ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useKindName } from '../data/useDisplayTexts';
import { formatLeaveDates } from '../model/format';
import type { DetailedRequest } from '../model/requests';
import { RequestSheet } from './RequestSheet';

const STYLE_BY_STATUS = {
  submitted: { icon: 'hourglass-outline', tone: 'orange' },
  approved: { icon: 'checkmark-outline', tone: 'green' },
  rejected: { icon: 'close-outline', tone: 'red' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

function RequestRow({
  request,
  onPress,
}: {
  request: DetailedRequest;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { kindLabel, reason, status } = request;
  const kindName = useKindName(kindLabel);
  return (
    <ListRow
      {...STYLE_BY_STATUS[status]}
      title={formatLeaveDates(request)}
      subtitle={joinDetails(kindLabel && kindName, reason)}
      trailing={<Badge tone={STYLE_BY_STATUS[status].tone} label={t(`leave.status.${status}`)} />}
      onPress={onPress}
    />
  );
}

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
          <RequestRow
            key={request.id}
            request={request}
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
