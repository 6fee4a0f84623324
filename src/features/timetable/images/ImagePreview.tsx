import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '@/shared/design-system/theme';
import {
  MAX_CONTENT_WIDTH,
  PAGE_MARGIN,
  RADIUS,
  RAISED_SHADOW,
} from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { ImageSize } from './parts';

/** The same for every style, so that the controls below stay in position. */
const STAGE_HEIGHT = 420;
const STAGE_PADDING = 14;

interface ImagePreviewProps {
  size: ImageSize;
  /** Receives the unscaled canvas. */
  canvasRef: Ref<View>;
  children: ReactNode;
}

export function ImagePreview({ size, canvasRef, children }: ImagePreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stageWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * PAGE_MARGIN;
  const scale = Math.min(
    (stageWidth - 2 * STAGE_PADDING) / size.width,
    (STAGE_HEIGHT - 2 * STAGE_PADDING) / size.height,
  );
  return (
    <View accessible role="img" aria-label={t('timetable.image.preview')} style={styles.stage}>
      <View style={[styles.frame, { width: size.width * scale, height: size.height * scale }]}>
        <View style={[size, { transform: [{ scale }], transformOrigin: 'left top' }]}>
          <View ref={canvasRef} collapsable={false} style={size}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  stage: {
    height: STAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.largeCard,
    backgroundColor: tones.neutral.tint,
  },
  frame: { borderRadius: RADIUS.field, boxShadow: RAISED_SHADOW, overflow: 'hidden' },
}));
