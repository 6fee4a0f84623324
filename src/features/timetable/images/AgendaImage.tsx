import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { formatWeekday, joinDetails } from '@/shared/i18n/format';
import { ImageText, type ImageSize, type TimetableImageProps } from './parts';

const PAPER = '#FAF5EA';
const INK = '#292524';
const FADED_INK = '#6B635B';
const RED_INK = '#9F2D12';
const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });
const WIDTH = 400;
const MARGIN = 28;
const HEADER_HEIGHT = 78;
const ROW_HEIGHT = 40;
const DAY_PADDING = 8;

function getDayHeight(classCount: number): number {
  return classCount === 0 ? 0 : classCount * ROW_HEIGHT + 2 * DAY_PADDING;
}

export function getAgendaSize({ columns }: TimetableImageProps): ImageSize {
  const listHeight = sumBy(columns, day => getDayHeight(day.placedBlocks.length));
  return { width: WIDTH, height: 2 * MARGIN + HEADER_HEIGHT + listHeight };
}

/** A list by day, set like a printed programme. */
export function AgendaImage({ title, subtitle, columns }: TimetableImageProps): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <ImageText style={styles.title}>{title}</ImageText>
        <ImageText style={styles.detail}>{subtitle}</ImageText>
      </View>
      {columns
        .filter(column => column.placedBlocks.length > 0)
        .map(({ weekday, placedBlocks }) => (
          <View key={weekday} style={[styles.day, { height: getDayHeight(placedBlocks.length) }]}>
            <ImageText style={styles.weekday}>{formatWeekday(weekday)}</ImageText>
            <View style={styles.classes}>
              {placedBlocks.map(({ block }) => (
                <View key={block.id} style={styles.row}>
                  <ImageText
                    numberOfLines={1}
                    style={[styles.name, block.isDashed && styles.trial]}
                  >
                    {block.title}
                  </ImageText>
                  <ImageText numberOfLines={1} style={styles.detail}>
                    {joinDetails(`${block.startTime}–${block.endTime}`, block.caption)}
                  </ImageText>
                </View>
              ))}
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: MARGIN, backgroundColor: PAPER },
  header: { height: HEADER_HEIGHT },
  title: { fontFamily: SERIF_FONT, fontSize: 34, lineHeight: 42, fontWeight: '700', color: INK },
  day: { flexDirection: 'row', paddingTop: DAY_PADDING, borderTopWidth: 1, borderColor: INK },
  weekday: {
    width: 76,
    fontFamily: SERIF_FONT,
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    color: RED_INK,
  },
  classes: { flex: 1 },
  row: { height: ROW_HEIGHT, justifyContent: 'center' },
  name: { fontFamily: SERIF_FONT, fontSize: 16, lineHeight: 20, color: INK },
  trial: { fontStyle: 'italic', color: FADED_INK },
  detail: { fontSize: 11, lineHeight: 15, color: FADED_INK },
});
