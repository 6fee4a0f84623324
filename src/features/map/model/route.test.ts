import { CAMPUS_IDS } from '@nextbell/contract';
import { campusData } from '@nextbell/contract/campus/data';
import { campusLayouts } from '@nextbell/contract/campus/layouts';
import { parseRoom } from '@nextbell/contract/campus/room';
import fc from 'fast-check';
import { isPointInPolygon } from 'geolib';
import { describe, expect, test } from 'vitest';
import { estimateWalkBetweenVenues, getDistanceMeters } from '@/shared/schedule/travel';
import { getOutline, listFootprints, toPosition } from './geometry';
import { findPath, planRoute } from './route';
import { findVenueTarget, listTargets } from './target';

const SAMPLES_PER_SEGMENT = 40;

function createVenue(roomName) {
  const room = parseRoom(roomName, null);
  return { campusId: room.campusId, rooms: [room] };
}

function planRoomRoute(fromName, toName) {
  const [from, to] = [fromName, toName].map(name => findVenueTarget(campusData, createVenue(name)));
  return planRoute(campusLayouts[to.campusId], from, to);
}

function samplePath(path) {
  return path.slice(1).flatMap((end, index) =>
    Array.from({ length: SAMPLES_PER_SEGMENT }, (_, step) => ({
      lat: end.lat + ((path[index].lat - end.lat) * step) / SAMPLES_PER_SEGMENT,
      lng: end.lng + ((path[index].lng - end.lng) * step) / SAMPLES_PER_SEGMENT,
    })),
  );
}

describe.each(CAMPUS_IDS)('campus %s', campusId => {
  const layout = campusLayouts[campusId];
  const targets = listTargets(campusData, campusId);
  const pairs = targets.flatMap(from => targets.filter(to => to !== from).map(to => [from, to]));

  test('every pair of buildings has a route', () => {
    for (const [from, to] of pairs) {
      const { path } = planRoute(layout, from, to);

      expect(getDistanceMeters(path[0], from.position)).toBeLessThan(1);
      expect(getDistanceMeters(path.at(-1), to.position)).toBeLessThan(1);
    }
  });

  test('no route crosses a third footprint', () => {
    for (const [from, to] of pairs) {
      const positions = samplePath(planRoute(layout, from, to).path);
      const crossedIds = listFootprints(layout)
        .filter(footprint =>
          positions.some(position => isPointInPolygon(position, getOutline(layout, footprint))),
        )
        .map(({ id }) => id);

      expect(new Set(crossedIds)).toEqual(new Set([from.footprintId, to.footprintId]));
    }
  });

  test('every position in and around the campus has a route to every building', () => {
    const coordinate = fc.integer({ min: -300, max: 1500 });
    fc.assert(
      fc.property(
        fc.record({ x: coordinate, y: coordinate }),
        fc.constantFrom(...targets),
        (point, target) => {
          expect(
            findPath(layout, toPosition(layout, point), target.position).length,
          ).toBeGreaterThan(1);
        },
      ),
    );
  });
});

test('the walking time equals the one on Today', () => {
  const expectedMinutes = estimateWalkBetweenVenues(
    campusData,
    createVenue('博愛C702'),
    createVenue('博愛G313'),
  );

  expect(planRoomRoute('博愛C702', '博愛G313').minutes).toBe(expectedMinutes);
});

test.each([
  ['博愛C305', '博愛G313', { kind: 'walk', direction: 'se' }],
  ['博愛C702', '博愛CB105A', { kind: 'indoor', minutes: 2 }],
  ['博愛G313', '天母B606', { kind: 'distant' }],
])('plans the route from %s to %s', (fromName, toName, expectedRoute) => {
  expect(planRoomRoute(fromName, toName)).toMatchObject(expectedRoute);
});
