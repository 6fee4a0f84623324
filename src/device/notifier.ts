import type { Instant } from '@nextbell/contract';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The destination path that a tap opens. */
  path: string;
  channel: { id: string; name: string };
  /** Null delivers the notification immediately. */
  fireAt: Instant | null;
}

export interface NotificationPermission {
  status: 'granted' | 'denied' | 'undetermined';
  /** False when Android forbids exact alarms; notifications can then be late. */
  allowsExactTiming: boolean;
}

export interface Notifier {
  /** The platform's limit on pending notifications. */
  maxPendingCount: number;
  /** Replaces a pending notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes delivered notifications. */
  cancelAll(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openExactTimingSettings(): Promise<void>;
  /** Also reports a tap that happened before subscribing, e.g. one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

/** The channels that the iOS Focus filter "Study reminders only" lets through. */
export const STUDY_CHANNEL_IDS: readonly string[] = [
  'class',
  'leaveHome',
  'closure',
  'examEvening',
  'examStart',
  'task',
  'deadline',
  'timer',
];
