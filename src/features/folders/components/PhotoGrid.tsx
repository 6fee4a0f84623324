import type { Term } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/design-system/Button';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { formatDateTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useToday } from '@/shared/runtime/useNow';
import { groupPhotosByWeek, type Photo } from '../model/photo';
import { PhotoCell, PhotoCells } from './PhotoCell';
import { StoredImage } from './StoredImage';

const PAGE_SIZE = 30;

export function PhotoGrid({ photos, term }: { photos: Photo[]; term: Term | null }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Column gap={16}>
      {groupPhotosByWeek(photos.slice(0, visibleCount), term).map(group => (
        <Column key={String(group.week)} gap={8}>
          <Text role="heading" variant="label" color="quiet">
            {group.week === null
              ? t('folders.outsideTerm')
              : t('format.week', { week: group.week })}
          </Text>
          <PhotoCells>
            {group.photos.map(({ id, thumbnailId, takenAt }) => (
              <PhotoCell
                key={id}
                label={t('folders.photoLabel', { time: formatDateTime(takenAt, today) })}
                onPress={() => navigate('photo', { id })}
              >
                <StoredImage mediaId={thumbnailId} style={StyleSheet.absoluteFill} />
              </PhotoCell>
            ))}
          </PhotoCells>
        </Column>
      ))}
      {photos.length > visibleCount && (
        <Button
          variant="link"
          label={t('folders.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
