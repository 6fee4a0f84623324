import type { Position } from '@nextbell/contract';
import type { CampusLayout } from '@nextbell/contract/campus/layouts';
import { getGreatCircleBearing, getPathLength } from 'geolib';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import {
  estimateTravelMinutes,
  estimateWalkMinutes,
  getDistanceMeters,
  getFloorLevel,
} from '@/shared/schedule/travel';
import {
  containsPoint,
  intersectsSegment,
  listCorners,
  listFootprints,
  toPoint,
  toPosition,
} from './geometry';

/** How far a path stays from a corner, in schematic units. */
const CORNER_MARGIN = 9;
const MAX_WALKING_METERS = 2500;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export interface RouteEndpoint {
  position: Position;
  /** Null outside the campus's buildings and grounds. */
  footprintId: string | null;
  floor: number | null;
}

export type Route = { minutes: number } & (
  | { kind: 'indoor' }
  | { kind: 'distant'; meters: number }
  | { kind: 'walk'; meters: number; path: Position[]; direction: (typeof COMPASS_POINTS)[number] }
);

/** The shortest path around the other footprints, on a visibility graph: footpaths are unknown. */
export function findPath(layout: CampusLayout, from: Position, to: Position): Position[] {
  const endpoints = [toPoint(layout, from), toPoint(layout, to)];
  const obstacles = listFootprints(layout).filter(
    footprint => !endpoints.some(point => containsPoint(footprint, point)),
  );
  const points = [
    ...endpoints,
    ...obstacles.flatMap(obstacle => listCorners(obstacle, CORNER_MARGIN)),
  ];

  const graph = createGraph<Position, undefined>();
  points.forEach((point, index) => {
    graph.addNode(index, toPosition(layout, point));
    points.slice(0, index).forEach((otherPoint, otherIndex) => {
      const isBlocked = obstacles.some(obstacle => intersectsSegment(obstacle, point, otherPoint));
      if (!isBlocked) graph.addLink(index, otherIndex);
    });
  });

  const pathFinder = aStar(graph, {
    distance: (first, second) => getDistanceMeters(first.data, second.data),
  });
  // Nodes 0 and 1 are the endpoints. The library lists a path from its end.
  return pathFinder
    .find(0, 1)
    .map(node => node.data)
    .reverse();
}

/** `minutes` uses the same estimate as Today and Transit, so that the screens agree. */
export function planRoute(layout: CampusLayout, from: RouteEndpoint, to: RouteEndpoint): Route {
  const fromLevel = getFloorLevel(from.floor);
  const toLevel = getFloorLevel(to.floor);
  if (from.footprintId !== null && from.footprintId === to.footprintId) {
    return {
      kind: 'indoor',
      minutes: estimateWalkMinutes(to.position, to.position, Math.abs(toLevel - fromLevel)),
    };
  }
  const directMeters = getDistanceMeters(from.position, to.position);
  if (directMeters > MAX_WALKING_METERS) {
    return {
      kind: 'distant',
      meters: directMeters,
      minutes: estimateTravelMinutes(from.position, to.position),
    };
  }

  const path = findPath(layout, from.position, to.position);
  const compassIndex = Math.round(getGreatCircleBearing(from.position, to.position) / 45);
  return {
    kind: 'walk',
    path,
    meters: getPathLength(path),
    minutes: estimateWalkMinutes(
      from.position,
      to.position,
      Math.abs(fromLevel) + Math.abs(toLevel),
    ),
    direction: COMPASS_POINTS[compassIndex] ?? 'n',
  };
}
