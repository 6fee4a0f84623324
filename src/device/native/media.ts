import type { MediaServices } from '../media';

export const mediaServices: MediaServices = {};
