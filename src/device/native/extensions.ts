import NativeSystemExtensions from '@nextbell/system-extensions';
import { Platform } from 'react-native';
import type { ExtensionServices } from '../extensions';
import { replaceCountdownNotifications } from './countdownNotifications';

export const extensionServices: ExtensionServices = {
  extensions: {
    async publish(timeline) {
      await NativeSystemExtensions.publishTimeline(JSON.stringify(timeline));
      if (Platform.OS === 'android') await replaceCountdownNotifications(timeline.countdowns);
    },

    async clear() {
      await NativeSystemExtensions.clearTimeline();
      if (Platform.OS === 'android') await replaceCountdownNotifications([]);
    },

    setCurrentScreen(screen) {
      NativeSystemExtensions.setCurrentScreen(screen?.url ?? '', screen?.title ?? '');
    },
  },
};
