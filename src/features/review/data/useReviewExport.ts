import { useRef, useState } from 'react';
import type { View } from 'react-native';
import type { SharedFile } from '@/device/sharing';
import { showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { createSerialQueue } from '@/shared/runtime/serialQueue';
import type { ReviewCard } from '../model/types';
import { planFrames, VIDEO_FORMAT } from '../model/videoFrames';

const IMAGE_SIZE = { width: 1080, height: 1920 };
/** The part of a video's progress bar that capturing its cards takes. */
const VIDEO_CAPTURE_FRACTION = 0.25;

/** An encoding outlives its screen, and the device runs only one at a time. */
const enqueueEncoding = createSerialQueue();

export interface ReviewExport {
  /** From 0 to 1, or null if no export is running. */
  progress: number | null;
  setCardView: (kind: ReviewCard['kind'], view: View | null) => void;
  shareImages: (cards: ReviewCard[]) => void;
  shareVideo: (cards: ReviewCard[]) => void;
}

export function useReviewExport(termId: string): ReviewExport {
  const { t } = useTranslation();
  const { sharing, slideshowEncoder } = useRuntime().device;
  const viewByKindRef = useRef(new Map<ReviewCard['kind'], View>());
  const [progress, setProgress] = useState<number | null>(null);
  const baseName = `nextbell-${termId}`;

  function setCardView(kind: ReviewCard['kind'], view: View | null): void {
    if (view) viewByKindRef.current.set(kind, view);
    else viewByKindRef.current.delete(kind);
  }

  function captureCard(
    { kind }: ReviewCard,
    { width, height }: typeof IMAGE_SIZE,
  ): Promise<string> {
    const view = viewByKindRef.current.get(kind);
    if (!view) throw new Error(`Card ${kind} is not mounted`);
    return sharing.captureView(view, { width, height });
  }

  async function createImages(cards: ReviewCard[]): Promise<SharedFile[]> {
    const files: SharedFile[] = [];
    for (const card of cards) {
      const base64 = await captureCard(card, IMAGE_SIZE);
      files.push({ name: `${baseName}-${files.length + 1}.png`, mimeType: 'image/png', base64 });
      setProgress(files.length / cards.length);
    }
    return files;
  }

  async function createVideo(cards: ReviewCard[]): Promise<SharedFile[]> {
    const images: string[] = [];
    for (const card of cards) {
      images.push(await captureCard(card, VIDEO_FORMAT));
      setProgress((VIDEO_CAPTURE_FRACTION * images.length) / cards.length);
    }
    const frames = planFrames(cards.length);
    const video = await enqueueEncoding(() =>
      slideshowEncoder.encodeVideo(
        { images, frames, format: VIDEO_FORMAT, fileName: `${baseName}.mp4` },
        fraction => setProgress(VIDEO_CAPTURE_FRACTION + (1 - VIDEO_CAPTURE_FRACTION) * fraction),
      ),
    );
    return [video];
  }

  async function shareFiles(createFiles: () => Promise<SharedFile[]>): Promise<void> {
    if (progress !== null) return;
    const isStoryMounted = (): boolean => viewByKindRef.current.size > 0;
    setProgress(0);
    try {
      const files = await createFiles();
      if (isStoryMounted()) await sharing.shareFiles(files);
    } catch {
      if (isStoryMounted()) showToast({ message: t('review.exportFailed'), isError: true });
    }
    setProgress(null);
  }

  return {
    progress,
    setCardView,
    shareImages: cards => void shareFiles(() => createImages(cards)),
    shareVideo: cards => void shareFiles(() => createVideo(cards)),
  };
}
