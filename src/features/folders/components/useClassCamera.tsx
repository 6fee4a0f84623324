import type { Instant } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import type { ScaledPhoto } from '@/device/media';
import { useSchedule } from '@/features/schedule';
import { Button } from '@/shared/design-system/Button';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { runAction, showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCourseName } from '@/shared/schedule/format';
import { MAX_PHOTO_SIZE, savePhoto } from '../data/photos';
import { findCourseAt } from '../model/filing';
import { PhotoCourseSheet } from './PhotoCourseSheet';

interface Capture {
  image: ScaledPhoto;
  takenAt: Instant;
}

interface ClassCamera {
  openCamera: () => void;
  /** The caller must render this. */
  cameraSheets: ReactNode;
}

/** Files a new photo under `courseId`, or else under the class in progress, or else asks. */
export function useClassCamera(courseId?: string): ClassCamera {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { clock, photos, system } = runtime.device;
  const schedule = useSchedule();
  const [isDenied, setIsDenied] = useState(false);
  const [unsavedCapture, setUnsavedCapture] = useState<Capture | null>(null);

  async function saveCapture({ image, takenAt }: Capture, targetId: string): Promise<void> {
    await savePhoto(runtime, image, { courseId: targetId, takenAt, libraryId: null });
    const course = schedule.courses.find(({ id }) => id === targetId);
    showToast({
      message: course
        ? t('folders.camera.savedTo', { course: formatCourseName(course) })
        : t('folders.editor.saved'),
    });
  }

  async function takePhoto(): Promise<void> {
    const result = await photos.takePhoto(MAX_PHOTO_SIZE);
    if (result === 'denied') setIsDenied(true);
    if (result === 'unavailable')
      showToast({ message: t('folders.camera.unavailable'), isError: true });
    if (typeof result === 'string') return;

    const capture = { image: result, takenAt: clock.getNow() };
    const targetId = courseId ?? findCourseAt(schedule, capture.takenAt)?.id;
    try {
      if (targetId === undefined) setUnsavedCapture(capture);
      else await saveCapture(capture, targetId);
    } catch (error) {
      // The sheet holds the photo while the student frees up space.
      setUnsavedCapture(capture);
      throw error;
    }
  }

  function closeCourseSheet(result: 'saved' | 'discarded'): void {
    setUnsavedCapture(null);
    if (result === 'saved') return;
    showToast({
      message: t('folders.camera.discarded'),
      undo: () => Promise.resolve(unsavedCapture).then(setUnsavedCapture),
    });
  }

  const cameraSheets = (
    <>
      {isDenied && (
        <Sheet title={t('folders.camera.deniedTitle')} onClose={() => setIsDenied(false)}>
          <Text color="soft">{t('folders.camera.deniedMessage')}</Text>
          <Button
            label={t('common.openSettings')}
            onPress={() => runAction(system.openAppSettings())}
          />
        </Sheet>
      )}
      {unsavedCapture && (
        <PhotoCourseSheet
          uri={unsavedCapture.image.uri}
          onSave={targetId => saveCapture(unsavedCapture, targetId)}
          onClose={closeCourseSheet}
        />
      )}
    </>
  );
  return { openCamera: () => runAction(takePhoto()), cameraSheets };
}
