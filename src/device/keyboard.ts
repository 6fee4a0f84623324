export type KeyboardServices = object;
