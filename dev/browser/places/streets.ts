import type { Position } from '@nextbell/contract';

const BLOCK_OFFSETS = Array.from({ length: 25 }, (_, index) => index - 12);
const STREET_REACH_DEGREES = 0.03;

function createGrid(southWest: Position, blockSize: Position): Position[][] {
  const reaches = [-STREET_REACH_DEGREES, STREET_REACH_DEGREES];
  return BLOCK_OFFSETS.flatMap(offset => [
    reaches.map(reach => ({
      lat: southWest.lat + offset * blockSize.lat,
      lng: southWest.lng + reach,
    })),
    reaches.map(reach => ({
      lat: southWest.lat + reach,
      lng: southWest.lng + offset * blockSize.lng,
    })),
  ]);
}

/** Stands in for Google's base map: a fictional street grid in which each campus is one block. */
export const STREETS = [
  ...createGrid({ lat: 25.03534, lng: 121.51244 }, { lat: 0.00174, lng: 0.00227 }),
  ...createGrid({ lat: 25.1134, lng: 121.5313 }, { lat: 0.0028, lng: 0.0063 }),
];
