import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { ImageSize } from '@/device/media';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE, themes } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Photo } from '../model/photo';
import { StoredImage } from './StoredImage';

const MAX_ZOOM_SCALE = 5;

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  /** The caption of the current photo. */
  children: ReactNode;
}

export function PhotoPager({ photos, index, onIndexChange, children }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [stageSize, setStageSize] = useState<ImageSize | null>(null);

  return (
    <>
      <GestureHandlerRootView
        style={styles.stage}
        onLayout={event => setStageSize(event.nativeEvent.layout)}
      >
        {stageSize && (
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={photo => photo.id}
            initialIndex={index}
            maxScale={MAX_ZOOM_SCALE}
            windowSize={3}
            tapOnEdgeToItem={false}
            onIndexChange={onIndexChange}
            renderItem={({ id, width, height }) => (
              <StoredImage mediaId={id} style={fitContainer(width / height, stageSize)} />
            )}
          />
        )}
      </GestureHandlerRootView>
      <Row style={[styles.footer, { marginBottom: insets.bottom }]}>
        <View style={styles.buttonSlot}>
          {index > 0 && (
            <IconButton
              icon="chevron-back"
              label={t('folders.viewer.previous')}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
          )}
        </View>
        <Column isFlexible gap={2} aria-live="polite">
          {children}
        </Column>
        <View style={styles.buttonSlot}>
          {index < photos.length - 1 && (
            <IconButton
              icon="chevron-forward"
              label={t('folders.viewer.next')}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          )}
        </View>
      </Row>
    </>
  );
}

const useStyles = createStyles(() => ({
  stage: { flex: 1, backgroundColor: themes.dark.colors.page, overflow: 'hidden' },
  footer: { padding: 12 },
  buttonSlot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
