import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { MissingItemScreen } from '../components/MissingItemScreen';
import { PhotoViewer } from '../components/PhotoViewer';
import { usePhotos } from '../data/photos';
import type { Photo } from '../model/photo';

function LoadedPhoto({ photos, id }: { photos: Photo[]; id: string | undefined }): ReactNode {
  const { t } = useTranslation();
  // Resolved once: the viewer stays in the folder when this photo is moved or deleted.
  const [initialPhoto] = useState(() => photos.find(photo => photo.id === id));
  if (!initialPhoto) return <MissingItemScreen title={t('folders.photos')} isLoading={false} />;
  return <PhotoViewer allPhotos={photos} initialPhoto={initialPhoto} />;
}

export function PhotoScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useDestinationParams();
  const photos = usePhotos();
  if (!photos) return <MissingItemScreen title={t('folders.photos')} isLoading />;
  return <LoadedPhoto key={id} photos={photos} id={id} />;
}
