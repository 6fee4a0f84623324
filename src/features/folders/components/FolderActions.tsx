import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenNewNote } from '../data/notes';
import { ActionTile } from './ActionTile';
import { useClassCamera } from './useClassCamera';

export function FolderActions({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openNewNote = useOpenNewNote();
  const { openCamera, cameraSheets } = useClassCamera(courseId);
  return (
    <>
      <ActionTile
        icon="camera-outline"
        tone="green"
        label={t('folders.takePhoto')}
        onPress={openCamera}
      />
      <ActionTile
        icon="create-outline"
        tone="blue"
        label={t('folders.newNote')}
        onPress={() => openNewNote(courseId)}
      />
      <ActionTile
        icon="images-outline"
        tone="purple"
        label={t('folders.import.title')}
        onPress={() => navigate('photoImport', { courseId })}
      />
      {cameraSheets}
    </>
  );
}
