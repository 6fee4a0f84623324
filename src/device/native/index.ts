// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { network } from '../network';
import { storage } from '../storage';
import type { DeviceServices } from '../types';
import { backgroundRefresh } from './backgroundRefresh';
import { DateTimePicker } from './DateTimePicker';
import { documentServices } from './documents';
import { Gradient } from './Gradient';
import { location } from './location';
import { mediaServices } from './media';
import { createNotifier } from './notifier';
import { placeServices } from './places';
import { scanningServices } from './scanning';
import { secureStore } from './secureStore';
import { sharingServices } from './sharing';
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
