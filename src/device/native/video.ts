import type { VideoServices } from '../video';

export const videoServices: VideoServices = {};
