import type { MediaServices } from '../media';
import { mediaStore } from './mediaStore';
import { photos } from './photos';

export const mediaServices: MediaServices = { mediaStore, photos };
