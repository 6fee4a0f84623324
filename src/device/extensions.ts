import type { AppTimeline } from './timeline';

/** Widgets, lock screen countdowns, the watch, shortcuts and system search. */
export interface SystemExtensions {
  /** Replaces the previous timeline. */
  publish(timeline: AppTimeline): Promise<void>;
  clear(): Promise<void>;
  /** Offers the screen to the student's other devices. Null withdraws the offer. */
  setCurrentScreen(screen: { url: string; title: string } | null): void;
}

export interface ExtensionServices {
  extensions: SystemExtensions;
}
