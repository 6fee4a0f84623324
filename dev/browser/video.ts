import type { VideoServices } from '@/device/video';

export const videoServices: VideoServices = {};
