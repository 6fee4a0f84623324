import type { SlideshowEncoder, VideoServices } from '@/device/video';

async function decodeImage(base64: string): Promise<ImageBitmap> {
  const response = await fetch(`data:image/png;base64,${base64}`);
  return createImageBitmap(await response.blob());
}

/** Encodes with WebCodecs. */
const slideshowEncoder: SlideshowEncoder = {
  async encodeVideo({ images, frames, format, fileName }, onProgress) {
    const {
      BufferTarget,
      CanvasSource,
      getFirstEncodableVideoCodec,
      Mp4OutputFormat,
      Output,
      Quality,
    } = await import('mediabunny');
    const size = { width: format.width, height: format.height };
    // Some Chromium builds have no H.264 encoder.
    const codec = await getFirstEncodableVideoCodec(['avc', 'vp9'], size);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d', { alpha: false });
    if (!codec || !context) throw new Error('The browser can encode neither H.264 nor VP9');

    const bitmaps = await Promise.all(images.map(decodeImage));
    const source = new CanvasSource(canvas, {
      codec,
      quality: new Quality({ bitrate: format.bitRate }),
    });
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    output.addVideoTrack(source, { frameRate: format.frameRate });
    await output.start();
    for (const [frameIndex, { layers }] of frames.entries()) {
      for (const { imageIndex, x, y, width, height } of layers) {
        const bitmap = bitmaps[imageIndex];
        if (!bitmap) throw new RangeError(`imageIndex ${imageIndex} is out of range`);
        context.drawImage(bitmap, x, y, width, height);
      }
      await source.add(frameIndex / format.frameRate, 1 / format.frameRate);
      if (frameIndex % format.frameRate === 0) onProgress(frameIndex / frames.length);
    }
    await output.finalize();

    if (!output.target.buffer) throw new Error('The encoder produced no output');
    const blob = new Blob([output.target.buffer], { type: 'video/mp4' });
    return { name: fileName, mimeType: blob.type, uri: URL.createObjectURL(blob) };
  },
};

export const videoServices: VideoServices = { slideshowEncoder };
