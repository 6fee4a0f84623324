import { create } from 'zustand';
import type { IconName } from '../design-system/Icon';
import type { Tone } from '../design-system/tokens';

export interface DragItem {
  kind: 'destination' | 'task' | 'course';
  id: string;
  label: string;
  icon: IconName;
  tone: Tone;
}

/** In window coordinates. */
export interface Point {
  x: number;
  y: number;
}

interface Frame extends Point {
  width: number;
  height: number;
}

interface DropHandler {
  kind: DragItem['kind'];
  measureFrame: (onMeasured: (frame: Frame) => void) => void;
  onDrop: (itemId: string) => void;
}

interface DragState {
  item: DragItem | null;
  position: Point;
  hoveredTargetId: string | null;
}

export const useDragStore = create<DragState>(() => ({
  item: null,
  position: { x: 0, y: 0 },
  hoveredTargetId: null,
}));

const handlersByTargetId = new Map<string, DropHandler>();
/** Holds only the targets that accept the dragged item. */
const framesByTargetId = new Map<string, Frame>();

function containsPoint({ x, y, width, height }: Frame, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

export function registerDropTarget(targetId: string, handler: DropHandler): () => void {
  handlersByTargetId.set(targetId, handler);
  return () => {
    handlersByTargetId.delete(targetId);
    framesByTargetId.delete(targetId);
  };
}

export function startDrag(item: DragItem, position: Point): void {
  framesByTargetId.clear();
  for (const [targetId, { kind, measureFrame }] of handlersByTargetId) {
    if (kind === item.kind) measureFrame(frame => framesByTargetId.set(targetId, frame));
  }
  useDragStore.setState({ item, position, hoveredTargetId: null });
}

export function moveDrag(position: Point): void {
  const hoveredEntry = [...framesByTargetId].find(([, frame]) => containsPoint(frame, position));
  useDragStore.setState({ position, hoveredTargetId: hoveredEntry?.[0] ?? null });
}

export function cancelDrag(): void {
  useDragStore.setState({ item: null, hoveredTargetId: null });
}

export function dropItem(): void {
  const { item, hoveredTargetId } = useDragStore.getState();
  cancelDrag();
  if (item && hoveredTargetId) handlersByTargetId.get(hoveredTargetId)?.onDrop(item.id);
}
