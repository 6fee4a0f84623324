export const APP_ICONS = ['Default', 'Midnight', 'Violet', 'Sunset'] as const;
export type AppIconName = (typeof APP_ICONS)[number];

export type BiometryType = 'faceId' | 'touchId' | 'generic';

/** The permissions other than notifications and location, which have their own services. */
export type PermissionName = 'camera' | 'photos' | 'calendar';
/** Android reports a permanent refusal as `undetermined` until the permission is requested. */
export type PermissionState = 'granted' | 'limited' | 'denied' | 'undetermined' | 'unavailable';

export interface PersonalServices {
  appIcon: {
    getName(): Promise<AppIconName>;
    setName(name: AppIconName): Promise<void>;
  };
  biometrics: {
    /** Null if the device has no sensor, or nothing is enrolled. */
    getType(): Promise<BiometryType | null>;
    /** False if the prompt fails or is cancelled. Never accepts the device's own passcode. */
    authenticate(prompt: { title: string; cancelLabel: string }): Promise<boolean>;
  };
  permissions: {
    /** Never prompts. */
    getState(name: PermissionName): Promise<PermissionState>;
    request(name: PermissionName): Promise<PermissionState>;
  };
  getDeviceModel(): string;
  setHiddenInAppSwitcher(isHidden: boolean): void;
}
