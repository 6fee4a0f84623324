import type { ScanningServices } from '@/device/scanning';

export const scanningServices: ScanningServices = {};
