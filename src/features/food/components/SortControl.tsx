import type { ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { Chip } from '@/shared/design-system/Chip';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { PositionState } from '@/shared/runtime/usePosition';

interface SortControlProps extends PositionState {
  isSorted: boolean;
  onChange: (isSorted: boolean) => void;
}

export function SortControl({
  status,
  requestPosition,
  isSorted,
  onChange,
}: SortControlProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'located') {
    return (
      <Chip
        role="checkbox"
        icon="navigate-outline"
        label={t('food.nearestFirst')}
        isSelected={isSorted}
        onPress={() => onChange(!isSorted)}
      />
    );
  }
  return (
    <Button
      variant="link"
      icon={status === 'off' ? 'locate-outline' : 'refresh-outline'}
      label={t(`map.position.${status === 'off' ? 'enable' : status}`)}
      isBusy={status === 'locating'}
      onPress={() => runAction(requestPosition())}
    />
  );
}
