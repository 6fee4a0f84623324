import type { SharingServices } from '@/device/sharing';

export const sharingServices: SharingServices = {};
