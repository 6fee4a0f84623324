import type { SchoolDate } from '@nextbell/contract';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { PAGE_MARGIN, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';

const TILE_HEIGHT = 60;
const BOTTOM_MARGIN = 6;
export const DATE_STRIP_HEIGHT = TILE_HEIGHT + BOTTOM_MARGIN;

interface DateStripProps {
  dates: SchoolDate[];
  isClosedOn: (date: SchoolDate) => boolean;
  value: SchoolDate;
  onChange: (date: SchoolDate) => void;
}

export function DateStrip({ dates, isClosedOn, value, onChange }: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [initialDate] = useState(value);

  /** A linked date can lie beyond the first screenful. A tapped one is already visible. */
  function revealTile({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(layout.x - 3 * layout.width, 0), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('rooms.date')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map(date => {
        const isClosed = isClosedOn(date);
        const isSelected = date === value;
        const numberColor = isClosed ? 'quiet' : 'main';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinDetails(formatDate(date), isClosed && t('library.state.closed'))}
            hasHaptics
            onLayout={date === initialDate ? revealTile : undefined}
            onPress={() => onChange(date)}
            style={[styles.tile, isClosed && styles.closed, isSelected && styles.selected]}
          >
            <Text variant="micro" color={isSelected ? 'onAccent' : 'quiet'}>
              {formatDate(date, 'shortWeekday')}
            </Text>
            <Text
              variant="headline"
              color={isSelected ? 'onAccent' : numberColor}
              isTabular
              style={isClosed && styles.closedNumber}
            >
              {Number(date.slice(8))}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  strip: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN, marginBottom: BOTTOM_MARGIN },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
  tile: {
    minWidth: 50,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  closed: { backgroundColor: colors.well },
  closedNumber: { textDecorationLine: 'line-through' },
  selected: { backgroundColor: tones.accent.ink, borderColor: tones.accent.ink },
}));
