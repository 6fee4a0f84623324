export type ScanningServices = object;
