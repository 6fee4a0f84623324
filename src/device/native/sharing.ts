import type { SharingServices } from '../sharing';

export const sharingServices: SharingServices = {};
