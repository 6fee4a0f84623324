import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runAfterPaint } from './useHasPainted';

let frameCallbacks;

function startFrame() {
  for (const callback of frameCallbacks.splice(0)) callback();
}

beforeEach(() => {
  frameCallbacks = [];
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', callback => frameCallbacks.push(callback));
});

afterEach(() => {
  startFrame();
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('the callbacks of one frame run in one task', () => {
  const calls = [];
  runAfterPaint(() => calls.push('first'));
  runAfterPaint(() => calls.push('second'));
  startFrame();

  expect(vi.getTimerCount()).toBe(1);
  vi.runAllTimers();
  expect(calls).toEqual(['first', 'second']);
});

test('a callback that is added after a frame has started waits for the next frame', () => {
  const callback = vi.fn();
  runAfterPaint(() => undefined);
  startFrame();

  runAfterPaint(callback);
  vi.runAllTimers();
  expect(callback).not.toHaveBeenCalled();

  startFrame();
  vi.runAllTimers();
  expect(callback).toHaveBeenCalledOnce();
});
