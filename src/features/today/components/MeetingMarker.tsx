import type { ReactNode } from 'react';
import { AbsenceBadge } from '@/features/attendance';
import { Badge } from '@/shared/design-system/Badge';
import { Icon } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DayListItem } from '../model/dayList';

export function MeetingMarker({
  item: { meeting, phase, hasClash },
}: {
  item: DayListItem;
}): ReactNode {
  const { t } = useTranslation();
  if (phase === 'past') {
    return (
      <Column role="img" aria-label={t('today.list.past')}>
        <Icon name="checkmark" color="quiet" />
      </Column>
    );
  }
  return (
    <Column gap={4} align="flex-end">
      {phase !== 'later' && (
        <Badge
          tone={phase === 'cancelled' ? 'neutral' : 'accent'}
          label={t(`today.list.${phase}`)}
        />
      )}
      {phase !== 'cancelled' && <AbsenceBadge course={meeting.course} />}
      {hasClash && <Badge tone="red" label={t('today.list.clash')} />}
    </Column>
  );
}
