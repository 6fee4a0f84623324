import type { KeyboardServices } from '@/device/keyboard';

export const keyboardServices: KeyboardServices = {};
