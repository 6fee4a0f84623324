import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { themes } from '@/shared/design-system/tokens';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { GRID_HEADER_HEIGHT, ImageGrid } from './ImageGrid';
import type { ImageSize, TimetableImageProps } from './parts';

const BACKGROUND = ['#0F766E', '#1E1B4B'] as const;
const WIDTH = 400;
const PANEL_PADDING = 10;
/** The fractions of the height that stay free for the lock screen's clock and its shortcuts. */
const CLOCK_FRACTION = 0.33;
const SHORTCUT_FRACTION = 0.14;

/** In the proportions of this phone's screen, held upright. */
export function getWallpaperSize(): ImageSize {
  const { width, height } = Dimensions.get('screen');
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return { width: WIDTH, height: Math.round(WIDTH * aspectRatio) };
}

export function WallpaperImage({ columns, bellTimes }: TimetableImageProps): ReactNode {
  const { Gradient } = useRuntime().device;
  const { height } = getWallpaperSize();
  const panelHeight = height * (1 - CLOCK_FRACTION - SHORTCUT_FRACTION);
  return (
    <Gradient colors={BACKGROUND} style={[styles.page, { paddingTop: height * CLOCK_FRACTION }]}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <View style={styles.panel}>
        <ImageGrid
          columns={columns}
          bellTimes={bellTimes}
          rowHeight={(panelHeight - 2 * PANEL_PADDING - GRID_HEADER_HEIGHT) / bellTimes.length}
          labelColor="#FFFFFF"
          lineColor="rgba(255, 255, 255, 0.1)"
          getBlockColors={block => ({
            ink: block.isDashed ? '#FFFFFF' : '#0B1220',
            tint: themes.dark.tones[block.tone].ink,
          })}
        />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: 16, overflow: 'hidden' },
  circle: { position: 'absolute', width: 360, height: 360, borderRadius: 180 },
  upperCircle: { top: -130, right: -130, backgroundColor: 'rgba(94, 234, 212, 0.14)' },
  lowerCircle: { bottom: -170, left: -120, backgroundColor: 'rgba(167, 139, 250, 0.16)' },
  panel: { padding: PANEL_PADDING, borderRadius: 24, backgroundColor: 'rgba(2, 6, 23, 0.4)' },
});
