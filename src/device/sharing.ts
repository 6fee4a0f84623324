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
  /** The stored event to update. Undefined inserts a new one. */
  eventId: string | undefined;
  /** Stored with the event, so that a later export can recognize it. */
  url: string;
  title: string;
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  /** Returns the id of the calendar named `name`, created if needed, or null if access is denied. */
  openCalendar(name: string): Promise<string | null>;
  listEvents(calendarId: string, window: Interval): Promise<{ id: string; url: string }[]>;
  applyChanges(
    calendarId: string,
    events: DeviceCalendarEvent[],
    deletedIds: string[],
  ): Promise<void>;
}

export interface SharingServices {
  deviceCalendar: DeviceCalendar;
  sharing: Sharing;
}

/** Replaces the characters that file systems reserve, because names can contain typed text. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '-');
}
