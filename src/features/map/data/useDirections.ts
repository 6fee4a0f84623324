import { campusLayouts } from '@nextbell/contract/campus/layouts';
import { useMemo, useState } from 'react';
import type { ChoiceProps } from '@/shared/design-system/Chip';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import { usePosition, type PositionState } from '@/shared/runtime/usePosition';
import type { Schedule } from '@/shared/schedule/types';
import { listOrigins, type Origin } from '../model/origins';
import { planRoute, type Route } from '../model/route';
import type { MapTarget } from '../model/target';

const CURRENT_POSITION_ID = 'currentPosition';

export interface Directions {
  target: MapTarget;
  origin: Origin;
  route: Route;
  originChoice: ChoiceProps<string>;
  /** Set while the student has chosen their position as the origin and it is not known. */
  pendingPosition: PositionState | null;
}

export function useDirections(schedule: Schedule, target: MapTarget | null): Directions | null {
  const { t } = useTranslation();
  const now = useNow();
  const positionState = usePosition();
  const [originId, setOriginId] = useState<string>();
  const position = originId === CURRENT_POSITION_ID ? positionState.position : null;
  const positionLabel = t('map.origin.position');

  const plan = useMemo(() => {
    if (!target) return null;
    const origins = listOrigins(schedule, target, now);
    const origin = position
      ? { id: CURRENT_POSITION_ID, label: positionLabel, position, footprintId: null, floor: null }
      : (origins.find(({ id }) => id === originId) ?? origins[0]);
    return (
      origin && {
        target,
        origins,
        origin,
        route: planRoute(campusLayouts[target.campusId], origin, target),
      }
    );
  }, [schedule, target, now, originId, position, positionLabel]);
  if (!plan) return null;

  function changeOrigin(id: string): void {
    setOriginId(id);
    if (id === CURRENT_POSITION_ID) runAction(positionState.requestPosition());
  }

  const options = plan.origins.map(({ id, label }) => ({ value: id, label }));
  return {
    ...plan,
    originChoice: {
      label: t('map.origin.label'),
      options: [{ value: CURRENT_POSITION_ID, label: positionLabel }, ...options],
      value: plan.origin.id,
      onChange: changeOrigin,
    },
    pendingPosition: originId === CURRENT_POSITION_ID && !position ? positionState : null,
  };
}
