import { createLazyComponent } from '@/shared/runtime/lazyComponent';

export const MeetingSheet = createLazyComponent(
  async () => (await import('./MeetingSheet')).MeetingSheet,
);

export const OwnEntrySheet = createLazyComponent(
  async () => (await import('./OwnEntrySheet')).OwnEntrySheet,
);

export const RoomCorrectionSheet = createLazyComponent(
  async () => (await import('./RoomCorrectionSheet')).RoomCorrectionSheet,
);
