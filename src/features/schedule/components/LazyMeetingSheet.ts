import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const MeetingSheet = createLazyComponent(
  async () => (await import('./MeetingSheet')).MeetingSheet,
);
