import NativeSlideshowEncoder from '@nextbell/slideshow-encoder';
import { FileSystem } from 'react-native-file-access';
import type { SlideshowEncoder, VideoServices } from '../video';
import { pollProgress } from './pollProgress';
import { resetTemporaryDirectory } from './temporaryFiles';

const slideshowEncoder: SlideshowEncoder = {
  async encodeVideo({ images, frames, format, fileName }, onProgress) {
    const outputDirectory = await resetTemporaryDirectory('slideshow');

    const imagePaths = await Promise.all(
      images.map(async (base64, index) => {
        const path = `${outputDirectory}/${index}.png`;
        await FileSystem.writeFile(path, base64, 'base64');
        return path;
      }),
    );
    const outputPath = `${outputDirectory}/video.mp4`;
    const encoding = NativeSlideshowEncoder.encodeVideo(imagePaths, frames, format, outputPath);
    await pollProgress(encoding, NativeSlideshowEncoder, onProgress);
    return { name: fileName, mimeType: 'video/mp4', uri: outputPath };
  },
};

export const videoServices: VideoServices = { slideshowEncoder };
