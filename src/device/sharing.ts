import type { Interval } from '@nextbell/contract';
import type { View } from 'react-native';

/** `name` includes the extension. `uri` refers to a file that the app has stored. */
export type SharedFile = { name: string; mimeType: string } & (
  { text: string } | { base64: string } | { uri: string }
);

export type SaveResult = 'saved' | 'cancelled' | 'denied';

/** Dismissing the system's share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFiles(files: SharedFile[]): Promise<void>;
  /** Saves an image to the photo library, and any other file to Files (iOS) or Downloads. */
  saveFile(file: SharedFile): Promise<SaveResult>;
  /**
   * Returns a base64 PNG of `view`, which needs `collapsable={false}`. `pixelSize` must have the
   * view's aspect ratio, and defaults to the view's size on screen.
   */
  captureView(view: View, pixelSize?: { width: number; height: number }): Promise<string>;
}

export interface DeviceCalendarEvent extends Interval {
  /** Identifies the event across exports. */
  uid: string;
  title: string;
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  /**
   * Makes the app's calendar named `calendarName` hold exactly `events` within `window`: matches
   * them by `uid`, updates, inserts and deletes. Asks for permission if needed.
   */
  syncEvents(
    calendarName: string,
    window: Interval,
    events: DeviceCalendarEvent[],
  ): Promise<'synced' | 'denied'>;
}

export interface SharingServices {
  sharing: Sharing;
}

/** Replaces the characters that file systems reserve, because names can contain typed text. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '-');
}
