import type { ExtensionServices } from '../extensions';

export const extensionServices: ExtensionServices = {};
