// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { storage } from '../storage';
import type { DeviceServices } from '../types';
import { backgroundRefresh } from './backgroundRefresh';
import { DateTimePicker } from './DateTimePicker';
import { documentServices } from './documents';
import { extensionServices } from './extensions';
import { Gradient } from './Gradient';
import { keyboardServices } from './keyboard';
import { location } from './location';
import { mediaServices } from './media';
import { network } from './network';
import { createNotifier } from './notifier';
import { personalServices } from './personal';
import { placeServices } from './places';
import { scanningServices } from './scanning';
import { secureStore } from './secureStore';
import { sharingServices } from './sharing';
import { system } from './system';
import { translationServices } from './translation';
import { videoServices } from './video';

export function createNativeDevice(): DeviceServices {
  return {
    backgroundRefresh,
    clock: { getNow: () => Date.now() },
    location,
    network,
    notifier: createNotifier(),
    secureStore,
    storage,
    system,
    DateTimePicker,
    Gradient,
    ...extensionServices,
    ...keyboardServices,
    ...translationServices,
    ...videoServices,
    ...personalServices,
    ...placeServices,
    ...scanningServices,
    ...documentServices,
    ...mediaServices,
    ...sharingServices,
  };
}
