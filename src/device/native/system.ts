import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { SystemServices } from '../types';

export const system: SystemServices = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getAppVersion: () => getVersion(),
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  openAppSettings: () => Linking.openSettings(),
  openInAppBrowser: url => openBrowser(url),
  closeInAppBrowser: () => closeBrowser(),
  playHaptic: () => HapticFeedback.trigger('impactLight'),
};
