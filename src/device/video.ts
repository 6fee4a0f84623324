import type { SharedFile } from './sharing';

/** One image, drawn into a rectangle that is measured in pixels from the frame's top left corner. */
export interface VideoLayer {
  imageIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface VideoFrame {
  /** From back to front. Together they must cover the frame. */
  layers: VideoLayer[];
}

export interface Slideshow {
  /** Base64 PNGs. */
  images: string[];
  frames: VideoFrame[];
  format: { width: number; height: number; frameRate: number; bitRate: number };
  fileName: string;
}

export interface SlideshowEncoder {
  /** Returns a silent MP4, valid until the next call. `onProgress` receives a fraction from 0 to 1. */
  encodeVideo(slideshow: Slideshow, onProgress: (fraction: number) => void): Promise<SharedFile>;
}

export interface VideoServices {
  slideshowEncoder: SlideshowEncoder;
}
