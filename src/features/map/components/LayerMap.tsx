import type { CampusId, Position } from '@nextbell/contract';
import { campusLayouts, type Footprint } from '@nextbell/contract/campus/layouts';
import type { ReactNode } from 'react';
import type { MapMarker } from '@/device/places';
import type { MapPinProps } from '@/shared/design-system/MapPin';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import type { Directions } from '../data/useDirections';
import { getOutline, listFootprints } from '../model/geometry';
import type { LayerItem } from '../model/layers';
import { createTarget, type MapTarget } from '../model/target';
import { CampusMap } from './CampusMap';

interface LayerMapProps {
  campusId: CampusId;
  items: LayerItem[];
  directions: Directions | null;
  onSelectTarget: (target: MapTarget) => void;
  onSelectItem: (item: LayerItem) => void;
}

export function LayerMap({
  campusId,
  items,
  directions,
  onSelectTarget,
  onSelectItem,
}: LayerMapProps): ReactNode {
  const { campusData } = useRuntime();
  const isOpening = useIsScreenOpening();
  const layout = campusLayouts[campusId];
  const path = directions?.route.kind === 'walk' ? directions.route.path : undefined;

  function createPin(footprint: Footprint): MapPinProps {
    if (footprint.id === directions?.target.footprintId)
      return { tone: 'blue', icon: 'flag', isFilled: true };
    if (footprint.id === directions?.origin.footprintId) return { tone: 'blue', icon: 'walk' };
    const caption = localizeText(footprint.name);
    const itemsInside = items.filter(item => item.target?.footprintId === footprint.id);
    const [item] = itemsInside;
    if (item)
      return {
        tone: item.tone,
        icon: item.icon,
        text: String(itemsInside.length),
        caption,
        isFilled: true,
      };
    if (layout.grounds.includes(footprint)) return { tone: 'green', caption };
    const isBackground = directions !== null || items.length > 0;
    return { tone: isBackground ? 'neutral' : 'teal', text: footprint.id, caption };
  }

  function createFootprintMarker(footprint: Footprint): MapMarker {
    const target = createTarget(campusData, campusId, footprint);
    return {
      id: `${campusId}/${footprint.id}`,
      position: target.position,
      label: localizeText(target.name),
      pin: createPin(footprint),
      onPress: () => onSelectTarget(target),
    };
  }

  const stopMarkers = items.flatMap((item): MapMarker[] => {
    const { id, title, subtitle, icon, tone, stopPosition: position } = item;
    if (!position) return [];
    return [
      {
        id,
        position,
        label: joinDetails(title, subtitle),
        pin: { icon, tone },
        onPress: () => onSelectItem(item),
      },
    ];
  });

  function listMarkers(): MapMarker[] {
    // At the scale that shows the stops, the buildings' pins would cover each other.
    if (!directions && stopMarkers.length > 0) return stopMarkers;
    const markers = listFootprints(layout).map(createFootprintMarker);
    if (!path || directions?.origin.footprintId !== null) return markers;
    const { id, position, label } = directions.origin;
    return [...markers, { id, position, label, pin: { tone: 'blue', icon: 'walk' } }];
  }

  function getFocus(): Position[] {
    if (path)
      return [...path, ...layout.buildings.flatMap(building => getOutline(layout, building))];
    return directions ? [] : stopMarkers.map(({ position }) => position);
  }

  return (
    <CampusMap
      campusId={campusId}
      selectedFootprintId={directions?.target.footprintId}
      focus={getFocus()}
      markers={isOpening ? [] : listMarkers()}
      route={path}
    />
  );
}
