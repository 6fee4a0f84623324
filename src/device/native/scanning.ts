import type { ScanningServices } from '../scanning';

export const scanningServices: ScanningServices = {};
