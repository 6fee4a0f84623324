import type { ExtensionServices } from '@/device/extensions';
import { saveTimeline } from './timelineStorage';

const CURRENT_SCREEN_KEY = 'dev.currentScreen';

/** Stores the timeline for the preview frame, which draws the widgets. */
export const extensionServices: ExtensionServices = {
  extensions: {
    publish: saveTimeline,
    clear: () => saveTimeline(null),
    setCurrentScreen: screen => localStorage.setItem(CURRENT_SCREEN_KEY, JSON.stringify(screen)),
  },
};
