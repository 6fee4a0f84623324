import type { KeyboardServices } from '../keyboard';

export const keyboardServices: KeyboardServices = {};
