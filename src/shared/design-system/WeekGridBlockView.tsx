import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { formatWeekday, joinDetails } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';
import { formatPeriods } from '../schedule/format';
import { abbreviateLongWords } from './abbreviateLongWords';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { RADIUS, TYPOGRAPHY, type Tone } from './tokens';
import { Touchable } from './Touchable';

export interface WeekGridBlock {
  id: string;
  /** 1 is Monday. */
  weekday: number;
  periodStart: number;
  periodEnd: number;
  title: string;
  caption?: string;
  tone: Tone;
  /** An outline instead of a fill, for a tentative block. */
  isDashed?: boolean;
  /** Red, with a warning sign. */
  isClashing?: boolean;
  /** Gray and struck through. */
  isCancelled?: boolean;
  onPress?: () => void;
}

const VERTICAL_PADDING = 4;
const BLOCK_GAP = 2;
const HORIZONTAL_INSET = BLOCK_GAP + 5;

interface WeekGridBlockViewProps extends Omit<WeekGridBlock, 'onPress'> {
  laneIndex: number;
  laneCount: number;
  columnWidth: number;
  rowHeight: number;
  fontScale: number;
  onPress: ((blockId: string) => void) | undefined;
}

function getBlockTone({ isCancelled, isClashing, tone }: Omit<WeekGridBlock, 'onPress'>): Tone {
  if (isCancelled) return 'neutral';
  return isClashing ? 'red' : tone;
}

// Memoized, because most blocks are the same from one week to the next.
export const WeekGridBlockView = memo(function WeekGridBlockView({
  laneIndex,
  laneCount,
  columnWidth,
  rowHeight,
  fontScale,
  onPress,
  ...block
}: WeekGridBlockViewProps): ReactNode {
  const { t } = useTranslation();
  const { tones, colors } = useTheme();
  const styles = useStyles();
  const { title, caption, periodStart: start, periodEnd: end } = block;
  const tone = getBlockTone(block);
  const laneWidth = columnWidth / laneCount;
  const height = (end - start + 1) * rowHeight - BLOCK_GAP - 1;
  const lineHeight = TYPOGRAPHY.micro.lineHeight * fontScale;
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight);
  const textWidthEm = (laneWidth - HORIZONTAL_INSET) / (TYPOGRAPHY.micro.fontSize * fontScale);
  const captionLineCount = caption ? Math.floor(lineCount / 3) : 0;

  const frame: ViewStyle = {
    top: (start - 1) * rowHeight + BLOCK_GAP,
    left: laneIndex * laneWidth,
    width: laneWidth - BLOCK_GAP,
    height,
    backgroundColor: block.isDashed && !block.isClashing ? colors.card : tones[tone].tint,
    borderColor: tones[tone].ink,
  };
  const props = {
    'aria-label': joinDetails(
      title,
      caption,
      formatWeekday(block.weekday),
      formatPeriods(block),
      block.isClashing && t('schedule.clash'),
    ),
    style: [styles.block, frame, block.isDashed && styles.dashed],
    children: (
      <>
        <Text
          variant="micro"
          color={tone}
          numberOfLines={lineCount - captionLineCount}
          style={[styles.title, block.isCancelled && styles.cancelled]}
        >
          {abbreviateLongWords(title, textWidthEm)}
        </Text>
        {caption ? (
          <Text
            variant="micro"
            color={tone}
            numberOfLines={captionLineCount}
            style={styles.caption}
          >
            {caption}
          </Text>
        ) : null}
        {block.isClashing && (
          <View style={styles.warning}>
            <Icon name="warning" size={12} color="red" />
          </View>
        )}
      </>
    ),
  };
  return onPress ? (
    <Touchable onPress={() => onPress(block.id)} {...props} />
  ) : (
    <View accessible role="group" {...props} />
  );
});

const useStyles = createStyles(() => ({
  block: {
    position: 'absolute',
    paddingVertical: VERTICAL_PADDING,
    paddingLeft: 4,
    paddingRight: 1,
    borderRadius: RADIUS.block,
    overflow: 'hidden',
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', paddingLeft: 3, paddingRight: 0 },
  title: { letterSpacing: -0.25 },
  caption: { fontWeight: '400', letterSpacing: -0.25 },
  warning: { position: 'absolute', right: 3, bottom: 3 },
  cancelled: { textDecorationLine: 'line-through' },
}));
