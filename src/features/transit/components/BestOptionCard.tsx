import type { CampusId } from '@nextbell/contract';
import type { Transit } from '@nextbell/contract/transit';
import type { ReactNode } from 'react';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { usePinnedRouteIds } from '../data/pins';
import { describeOption, describeStop } from '../model/describeOption';
import { listTransitOptions, type TransitOption } from '../model/options';
import { findBestOption } from '../model/recommendations';

export interface ModeProps {
  transit: Transit;
  campusId: CampusId;
  mode: TransitOption['mode'];
}

/** What a student who leaves now should take. Empty if nothing can be reached. */
export function BestOptionCard({ transit, campusId, mode }: ModeProps): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const now = useNow();
  const start = { venue: { campusId, rooms: [] }, now, leaveAt: now };
  const option = findBestOption(
    listTransitOptions(campusData, transit, start).filter(other => other.mode === mode),
    usePinnedRouteIds(),
  );
  if (!option) return null;

  const { title, icon, value, caption } = describeOption(option, now);
  return (
    <GradientCard role="region" aria-label={t('transit.leavingNow')}>
      <Row>
        <Column isFlexible gap={2}>
          <Text variant="label" color="onGradientSoft">
            {t('transit.leavingNow')}
          </Text>
          <Text variant="title" color="onGradient" isTabular>
            {joinDetails(value, caption)}
          </Text>
          <Text variant="strong" color="onGradient">
            {title}
          </Text>
          <Text color="onGradientSoft">{describeStop(option)}</Text>
        </Column>
        <Icon name={icon} size={40} color="onGradient" />
      </Row>
    </GradientCard>
  );
}
