import type { Position } from '@nextbell/contract';
import { getBounds } from 'geolib';

/** About 130 m, so that a single position is shown with its surroundings. */
const MIN_SPAN_DEGREES = 0.0012;
const MARGIN_FACTOR = 1.2;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function getMapRegion(positions: Position[]): MapRegion {
  const { minLat, maxLat, minLng, maxLng } = getBounds(positions);
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: Math.max((maxLat - minLat) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max((maxLng - minLng) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}
