import type { VideoFrame, VideoLayer } from '@/device/video';

export const VIDEO_FORMAT = { width: 720, height: 1280, frameRate: 30, bitRate: 4_000_000 };

const FRAMES_PER_CARD = 75;
const TRANSITION_FRAME_COUNT = 15;
/** The outgoing card moves by this fraction of the incoming card's distance. */
const PARALLAX_RATIO = 0.3;

function createLayer(imageIndex: number, offsetFraction: number): VideoLayer {
  const { width, height } = VIDEO_FORMAT;
  return { imageIndex, x: Math.round(offsetFraction * width), y: 0, width, height };
}

function easeOutCubic(fraction: number): number {
  return 1 - (1 - fraction) ** 3;
}

/** Each card slides in from the right over the previous one, and then stays still. */
export function planFrames(cardCount: number): VideoFrame[] {
  return Array.from({ length: cardCount * FRAMES_PER_CARD }, (_, frameIndex) => {
    const cardIndex = Math.floor(frameIndex / FRAMES_PER_CARD);
    const elapsedFrameCount = frameIndex % FRAMES_PER_CARD;
    if (cardIndex === 0 || elapsedFrameCount >= TRANSITION_FRAME_COUNT) {
      return { layers: [createLayer(cardIndex, 0)] };
    }
    const progress = easeOutCubic(elapsedFrameCount / TRANSITION_FRAME_COUNT);
    return {
      layers: [
        createLayer(cardIndex - 1, -progress * PARALLAX_RATIO),
        createLayer(cardIndex, 1 - progress),
      ],
    };
  });
}

export function getVideoSeconds(cardCount: number): number {
  return Math.round((cardCount * FRAMES_PER_CARD) / VIDEO_FORMAT.frameRate);
}
