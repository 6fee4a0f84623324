import { useState, type ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { formatMinutes, joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import type { PositionState } from '@/shared/runtime/usePosition';
import type { Schedule } from '@/shared/schedule/types';
import type { Directions } from '../data/useDirections';
import { listEntries } from '../model/entries';
import { listFloors } from '../model/floors';
import { formatDistance } from '../model/formatDistance';
import { formatFloor, type MapTarget } from '../model/target';
import { FloorPlanSheet } from './FloorPlanSheet';

function RouteCard({
  directions: { target, route },
  onClose,
}: {
  directions: Directions;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const name = localizeText(target.name);
  const guidance =
    route.kind === 'walk' ? t(`map.direction.${route.direction}`) : t(`map.route.${route.kind}`);
  return (
    <GradientCard role="region" aria-label={t('map.route.label')}>
      <Row align="flex-start">
        <Column isFlexible>
          <Text variant="title" color="onGradient">
            {target.roomLabel ?? name}
          </Text>
          <Text color="onGradientSoft">{joinDetails(target.roomLabel && name, guidance)}</Text>
        </Column>
        <Column style={{ margin: -10 }}>
          <IconButton
            icon="close"
            color="onGradient"
            label={t('map.route.close')}
            onPress={onClose}
          />
        </Column>
      </Row>
      <GradientStats
        stats={[
          { label: t('map.route.time'), value: formatMinutes(route.minutes) },
          {
            label: t('map.route.distance'),
            value: route.kind === 'indoor' ? null : formatDistance(route.meters),
          },
          {
            label: t('map.route.floor'),
            value: target.floor === null ? null : formatFloor(target.floor),
          },
        ]}
      />
    </GradientCard>
  );
}

function PositionBanner({ status, requestPosition }: PositionState): ReactNode {
  const { t } = useTranslation();
  if (status === 'located') return null;
  const label = t(status === 'off' ? 'map.position.enable' : 'common.retry');
  const action =
    status === 'locating' ? undefined : { label, onPress: () => runAction(requestPosition()) };
  return <Banner icon="locate-outline" title={t(`map.position.${status}`)} action={action} />;
}

interface DirectionsPanelProps {
  schedule: Schedule;
  directions: Directions;
  onSelectTarget: (target: MapTarget | null) => void;
}

export function DirectionsPanel({
  schedule,
  directions,
  onSelectTarget,
}: DirectionsPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const { target, route, originChoice, pendingPosition } = directions;
  const floors = listFloors(listEntries(schedule), target);

  return (
    <>
      <RouteCard directions={directions} onClose={() => onSelectTarget(null)} />
      {pendingPosition && <PositionBanner {...pendingPosition} />}
      <RowGroup>
        <ChoiceRow icon="walk-outline" tone="blue" {...originChoice} />
        {route.kind === 'distant' && (
          <ListRow
            icon="bus-outline"
            tone="blue"
            title={t('transit.title')}
            onPress={() => navigate('transit')}
          />
        )}
        {floors.length > 0 && (
          <ListRow
            icon="layers-outline"
            tone="purple"
            title={t('map.plan.title')}
            onPress={() => setIsPlanOpen(true)}
          />
        )}
      </RowGroup>
      {isPlanOpen && (
        <FloorPlanSheet
          target={target}
          floors={floors}
          onSelectTarget={onSelectTarget}
          onClose={() => setIsPlanOpen(false)}
        />
      )}
    </>
  );
}
