import type { AppTimeline } from '@/device/timeline';

const TIMELINE_KEY = 'dev.timeline';

export function loadTimeline(): AppTimeline | null {
  return JSON.parse(localStorage.getItem(TIMELINE_KEY) ?? 'null') as AppTimeline | null;
}

export function saveTimeline(timeline: AppTimeline | null): Promise<void> {
  localStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
  return Promise.resolve();
}
