import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themes } from '@/shared/design-system/tokens';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { GRID_HEADER_HEIGHT, ImageGrid } from './ImageGrid';
import { countLanes, ImageText, type ImageSize, type TimetableImageProps } from './parts';

const { colors, text, tones } = themes.light;
const BACKGROUND = ['#D1FAE5', '#DBEAFE'] as const;
const ROW_HEIGHT = 46;
const LANE_WIDTH = 64;
/** The margins, the title and the time axis. */
const FRAME_SIZE = { width: 84, height: 124 + GRID_HEADER_HEIGHT };

export function getGridSize(props: TimetableImageProps): ImageSize {
  return {
    width: FRAME_SIZE.width + countLanes(props) * LANE_WIDTH,
    height: FRAME_SIZE.height + props.bellTimes.length * ROW_HEIGHT,
  };
}

/** Pastel blocks on a white card. */
export function GridImage({ title, subtitle, ...gridProps }: TimetableImageProps): ReactNode {
  const { Gradient } = useRuntime().device;
  return (
    <Gradient colors={BACKGROUND} style={styles.page}>
      <View style={styles.header}>
        <ImageText style={styles.title}>{title}</ImageText>
        <ImageText style={styles.subtitle}>{subtitle}</ImageText>
      </View>
      <View style={styles.card}>
        <ImageGrid
          {...gridProps}
          rowHeight={ROW_HEIGHT}
          labelColor={text.soft}
          lineColor={colors.line}
          getBlockColors={block => tones[block.tone]}
        />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: 16 },
  header: { flex: 1, paddingTop: 6, paddingHorizontal: 6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.5, color: text.main },
  subtitle: { fontSize: 13, lineHeight: 18, color: text.soft },
  card: { padding: 10, borderRadius: 20, backgroundColor: colors.card },
});
