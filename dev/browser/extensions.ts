import type { ExtensionServices } from '@/device/extensions';

export const extensionServices: ExtensionServices = {};
