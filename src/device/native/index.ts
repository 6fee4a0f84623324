// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { sharingServices } from './sharing';
import { mediaServices } from './media';
import { documentServices } from './documents';
import { scanningServices } from './scanning';
import { placeServices } from './places';
import { network } from '../network';
import { storage } from '../storage';
import type { DeviceServices } from '../types';
import { backgroundRefresh } from './backgroundRefresh';
import { DateTimePicker } from './DateTimePicker';
import { Gradient } from './Gradient';
import { location } from './location';
import { createNotifier } from './notifier';
import { secureStore } from './secureStore';
import { system } from './system';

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
    ...placeServices,
    ...scanningServices,
    ...documentServices,
    ...mediaServices,
    ...sharingServices,
  };
}
