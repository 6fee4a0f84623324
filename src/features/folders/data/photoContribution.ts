import { t } from 'i18next';
import { runAction } from '@/shared/design-system/toast';
import type { Contribution } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { listPhotos } from '../model/photo';
import { photosRecord, purgeDeletedPhotos } from './photos';

export const photoContribution: Contribution = {
  localData: defineItemSource(
    () => ({ photoById: photosRecord }),
    ({ photoById }) => {
      const photos = listPhotos(photoById);
      if (photos.length === 0) return [];
      const label = t('folders.photoCount', { count: photos.length });
      return [{ label, key: 'photos', value: photos, mediaIds: photos.map(photo => photo.id) }];
    },
  ),
  service: {
    refresh: purgeDeletedPhotos,
    start(runtime) {
      runAction(purgeDeletedPhotos(runtime));
      return () => undefined;
    },
  },
};
