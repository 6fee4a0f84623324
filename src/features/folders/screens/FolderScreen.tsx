import type { ReactNode } from 'react';
import { SyncBanner } from '@/features/sync';
import { IconButton } from '@/shared/design-system/IconButton';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { CourseFolder } from '../components/CourseFolder';
import { MissingItemScreen } from '../components/MissingItemScreen';
import { useCourseNotes } from '../data/notes';
import { usePhotos } from '../data/photos';
import { useFolder } from '../data/useFolder';

export function FolderScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id = '' } = useDestinationParams();
  const { name, isInTimetable } = useFolder(id);
  const notes = useCourseNotes(id);
  const photos = usePhotos();

  const hasContent = [notes, photos].some(items => items?.some(item => item.courseId === id));
  if (!isInTimetable && !hasContent) {
    return <MissingItemScreen title={t('folders.folder')} isLoading={!notes || !photos} />;
  }
  return (
    <Screen
      title={name}
      actions={
        isInTimetable && (
          <IconButton
            icon="information-circle-outline"
            label={t('folders.course')}
            onPress={() => navigate('course', { id })}
          />
        )
      }
    >
      <SyncBanner />
      <CourseFolder course={{ id }} />
    </Screen>
  );
}
