import type { CampusId, Position } from '@nextbell/contract';
import type { FoodPlace } from '@nextbell/contract/campus/food';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { MapMarker } from '@/device/places';
import { CampusMap } from '@/features/map';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { getDistanceMeters } from '@/shared/schedule/travel';
import { CATEGORY_STYLES } from '../model/categories';
import { PlaceList } from './PlaceList';
import type { PlaceRowProps } from './PlaceRow';

/** About one pin's width when the whole neighborhood is shown. */
const CLUSTER_RADIUS_METERS = 170;

interface Cluster {
  firstPlace: FoodPlace;
  position: Position;
  places: FoodPlace[];
}

function clusterPlaces(places: FoodPlace[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const place of places) {
    const { position } = place;
    if (!position) continue;
    const cluster = clusters.find(
      other => getDistanceMeters(other.position, position) < CLUSTER_RADIUS_METERS,
    );
    if (cluster) cluster.places.push(place);
    else clusters.push({ firstPlace: place, position, places: [place] });
  }
  return clusters;
}

interface PlaceMapProps extends Omit<PlaceRowProps, 'place'> {
  campusId: CampusId;
  places: FoodPlace[];
}

export function PlaceMap({ campusId, places, ...rowProps }: PlaceMapProps): ReactNode {
  const { t } = useTranslation();
  const campusPosition = useRuntime().campusData.campuses[campusId].position;
  const [selectedPlaceId, setSelectedPlaceId] = useState<string>();
  const clusters = useMemo(() => clusterPlaces(places), [places]);
  const selectedCluster =
    clusters.find(({ firstPlace }) => firstPlace.id === selectedPlaceId) ?? clusters[0];

  const markers = clusters.map((cluster): MapMarker => {
    const { id, name, category } = cluster.firstPlace;
    const count = cluster.places.length;
    const isFilled = cluster === selectedCluster;
    return {
      id,
      position: cluster.position,
      label: count > 1 ? t('food.placeCount', { count }) : localizeText(name),
      pin:
        count > 1
          ? { tone: 'accent', text: String(count), isFilled }
          : { ...CATEGORY_STYLES[category], isFilled },
      onPress: () => setSelectedPlaceId(id),
    };
  });
  if (rowProps.origin) {
    markers.push({
      id: 'origin',
      position: rowProps.origin,
      label: t('map.origin.position'),
      pin: { tone: 'blue', icon: 'person' },
    });
  }

  return (
    <>
      <CampusMap
        campusId={campusId}
        focus={[campusPosition, ...clusters.map(({ position }) => position)]}
        markers={markers}
      />
      {selectedCluster && (
        <ScrollView key={selectedCluster.firstPlace.id} style={{ flexGrow: 0, maxHeight: '32%' }}>
          <PlaceList places={selectedCluster.places} {...rowProps} />
        </ScrollView>
      )}
    </>
  );
}
