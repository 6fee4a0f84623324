import { beforeEach, expect, test, vi } from 'vitest';
import { cancelDrag, dropItem, moveDrag, registerDropTarget, startDrag } from './dragStore';

const TASK = { kind: 'task', id: 'essay', label: 'Essay', icon: 'checkbox-outline', tone: 'green' };
const INSIDE = { x: 120, y: 120 };
const OUTSIDE = { x: 10, y: 10 };
const onDrop = vi.fn();

beforeEach(() => {
  onDrop.mockClear();
  return registerDropTarget('day', {
    kind: 'task',
    measureFrame: onMeasured => onMeasured({ x: 100, y: 100, width: 50, height: 50 }),
    onDrop,
  });
});

test('delivers an item that is released over a target', () => {
  startDrag(TASK, OUTSIDE);
  moveDrag(INSIDE);
  dropItem();
  expect(onDrop).toHaveBeenCalledExactlyOnceWith('essay');
});

test('ignores a target that the item has left', () => {
  startDrag(TASK, OUTSIDE);
  moveDrag(INSIDE);
  moveDrag(OUTSIDE);
  dropItem();
  expect(onDrop).not.toHaveBeenCalled();
});

test('ignores a target of another kind', () => {
  startDrag({ ...TASK, kind: 'course' }, OUTSIDE);
  moveDrag(INSIDE);
  dropItem();
  expect(onDrop).not.toHaveBeenCalled();
});

test('delivers nothing after a cancellation', () => {
  startDrag(TASK, OUTSIDE);
  moveDrag(INSIDE);
  cancelDrag();
  dropItem();
  expect(onDrop).not.toHaveBeenCalled();
});
