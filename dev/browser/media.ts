import type { MediaServices } from '@/device/media';

export const mediaServices: MediaServices = {};
