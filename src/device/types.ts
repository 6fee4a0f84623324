import type { Instant, Position } from '@nextbell/contract';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DocumentServices } from './documents';
import type { ExtensionServices } from './extensions';
import type { KeyboardServices } from './keyboard';
import type { MediaServices } from './media';
import type { LocalNotification, Notifier } from './notifier';
import type { PersonalServices } from './personal';
import type { PlaceServices } from './places';
import type { ScanningServices } from './scanning';
import type { SharingServices } from './sharing';
import type { TranslationServices } from './translation';
import type { VideoServices } from './video';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Instant;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Removes every entry, including those of an earlier installation. */
  clear(): Promise<void>;
}

/** `denied` can be changed only in the system settings; `undetermined` can be requested. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

/** A notification that is shown each time the phone enters a circle. */
export interface ArrivalAlert extends Omit<LocalNotification, 'fireAt'> {
  position: Position;
  radiusMeters: number;
}

/** The system watches the regions, even while the app is closed. The app sees no positions. */
export interface ArrivalAlerts {
  /** On Android this needs more than `LocationService` does: precise location at all times. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  replaceAll(alerts: ArrivalAlert[]): Promise<void>;
}

export interface LocationService {
  arrivalAlerts: ArrivalAlerts;
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Asks for permission if needed. */
  requestPosition(): Promise<Position | 'denied' | 'unavailable'>;
}

export interface BackgroundRefresh {
  /** Runs `task` when the system grants background time, even if no screen is mounted. */
  register(task: () => Promise<void>): void;
}

export interface SystemServices {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): readonly string[];
  getAppVersion(): string;
  hideSplashScreen(): void;
  openAppSettings(): Promise<void>;
  openInAppBrowser(url: string): Promise<void>;
  closeInAppBrowser(): void;
  playHaptic(): void;
}

export interface GradientProps {
  /** From the top left corner to the bottom right. */
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A `SchoolDate` or a `ClockTime`, depending on `mode`. */
  value: string;
  /** `value` as the app's language writes it. */
  displayValue: string;
  onChange: (value: string) => void;
}

/** The phone capabilities that an entry point passes to the app. */
export interface DeviceServices
  extends
    ExtensionServices,
    KeyboardServices,
    TranslationServices,
    VideoServices,
    PersonalServices,
    SharingServices,
    MediaServices,
    DocumentServices,
    ScanningServices,
    PlaceServices {
  backgroundRefresh: BackgroundRefresh;
  clock: Clock;
  location: LocationService;
  network: Network;
  notifier: Notifier;
  secureStore: SecureStore;
  storage: AsyncStorage;
  system: SystemServices;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
}
