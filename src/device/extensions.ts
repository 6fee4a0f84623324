export type ExtensionServices = object;
