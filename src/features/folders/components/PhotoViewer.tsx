import { toClockTime, toSchoolDate } from '@nextbell/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/shared/design-system/IconButton';
import { ScreenFrame } from '@/shared/design-system/ScreenFrame';
import { Text } from '@/shared/design-system/Text';
import { runAction, showToast } from '@/shared/design-system/toast';
import { formatDateTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { patchPhoto } from '../data/photos';
import { useFolder } from '../data/useFolder';
import type { Photo } from '../model/photo';
import { CourseChoiceSheet } from './CourseChoiceSheet';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  allPhotos: Photo[];
  initialPhoto: Photo;
}

/** Pages through the folder of `initialPhoto`. */
export function PhotoViewer({ allPhotos, initialPhoto }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { clock, mediaStore, sharing } = runtime.device;
  const navigation = useNavigation();
  const today = useToday();
  const { courseId } = initialPhoto;
  const folder = useFolder(courseId);
  const photos = allPhotos.filter(other => other.courseId === courseId);
  const [requestedIndex, setRequestedIndex] = useState(() => photos.indexOf(initialPhoto));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;
  const { id, takenAt } = photo;

  async function sharePhoto(): Promise<void> {
    const uri = await mediaStore.get(id);
    const name = `${folder.name} ${toSchoolDate(takenAt)} ${toClockTime(takenAt)}.jpg`;
    if (uri) await sharing.shareFiles([{ name, mimeType: 'image/jpeg', uri }]);
    else showToast({ message: t('common.loadFailed'), isError: true });
  }

  async function removeFromFolder(
    fields: Parameters<typeof patchPhoto>[2],
    message: string,
  ): Promise<void> {
    await patchPhoto(runtime, id, fields);
    if (photos.length === 1) navigation.goBack();
    showToast({ message, undo: () => patchPhoto(runtime, id, { courseId, deletedAt: null }) });
  }

  function movePhoto(targetId: string): void {
    if (targetId === courseId) return;
    runAction(removeFromFolder({ courseId: targetId }, t('folders.viewer.moved')));
  }

  function deletePhoto(): void {
    runAction(removeFromFolder({ deletedAt: clock.getNow() }, t('folders.viewer.deleted')));
  }

  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => runAction(sharePhoto())}
      />
      <IconButton
        icon="folder-outline"
        label={t('folders.move')}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton icon="trash-outline" label={t('common.delete')} onPress={deletePhoto} />
    </>
  );
  return (
    <ScreenFrame title={folder.name} actions={actions}>
      {/* The gallery keeps its scroll offset when its data shrinks, so it is remounted. */}
      <PhotoPager
        key={photos.length}
        photos={photos}
        index={index}
        onIndexChange={setRequestedIndex}
      >
        <Text variant="strong" align="center">
          {formatDateTime(takenAt, today)}
        </Text>
        <Text variant="caption" color="quiet" align="center">
          {t('folders.viewer.position', { position: index + 1, total: photos.length })}
        </Text>
      </PhotoPager>
      {isSheetOpen && (
        <CourseChoiceSheet
          value={courseId}
          onChange={movePhoto}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
