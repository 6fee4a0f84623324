import type { Position } from '@nextbell/contract';
import type { CampusLayout, Footprint, Rectangle } from '@nextbell/contract/campus/layouts';

/** In the schematic units of a `CampusLayout`. */
export interface Point {
  x: number;
  y: number;
}

export function toPosition({ origin, degreesPerUnit }: CampusLayout, { x, y }: Point): Position {
  return { lat: origin.lat - y * degreesPerUnit.lat, lng: origin.lng + x * degreesPerUnit.lng };
}

export function toPoint({ origin, degreesPerUnit }: CampusLayout, { lat, lng }: Position): Point {
  return { x: (lng - origin.lng) / degreesPerUnit.lng, y: (origin.lat - lat) / degreesPerUnit.lat };
}

export function listFootprints({ buildings, grounds }: CampusLayout): Footprint[] {
  return [...buildings, ...grounds];
}

export function getCenterPosition(
  layout: CampusLayout,
  { x, y, width, height }: Rectangle,
): Position {
  return toPosition(layout, { x: x + width / 2, y: y + height / 2 });
}

/** Clockwise, moved outward by `margin`. */
export function listCorners({ x, y, width, height }: Rectangle, margin = 0): Point[] {
  return [
    { x: x - margin, y: y - margin },
    { x: x + width + margin, y: y - margin },
    { x: x + width + margin, y: y + height + margin },
    { x: x - margin, y: y + height + margin },
  ];
}

export function getOutline(layout: CampusLayout, rectangle: Rectangle): Position[] {
  return listCorners(rectangle).map(corner => toPosition(layout, corner));
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return x <= point.x && point.x <= x + width && y <= point.y && point.y <= y + height;
}

/** A separating axis test on the two coordinate axes and the segment's normal. */
export function intersectsSegment(rectangle: Rectangle, from: Point, to: Point): boolean {
  const { x, y, width, height } = rectangle;
  if (Math.max(from.x, to.x) <= x || Math.min(from.x, to.x) >= x + width) return false;
  if (Math.max(from.y, to.y) <= y || Math.min(from.y, to.y) >= y + height) return false;
  const crossProducts = listCorners(rectangle).map(
    corner => (to.x - from.x) * (corner.y - from.y) - (to.y - from.y) * (corner.x - from.x),
  );
  return Math.min(...crossProducts) < 0 && Math.max(...crossProducts) > 0;
}
