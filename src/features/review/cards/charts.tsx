import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/shared/design-system/Layout';
import { formatWeekday } from '@/shared/i18n/format';
import { formatCourseName } from '@/shared/schedule/format';
import type { CourseRanking } from '../model/types';
import { CONTENT_WIDTH, PALETTES, type Palette } from './canvas';
import { CanvasText } from './CanvasText';

const WORKING_DAY_COUNT = 5;
const MAX_BAR_HEIGHT = 250;
const MIN_BAR_LENGTH = 12;

/** A weekend day appears only if it had a class. */
export function WeekdayBars({
  minutesByWeekday,
  weekday,
}: {
  minutesByWeekday: number[];
  weekday: number;
}): ReactNode {
  const { ink, accent, muted } = PALETTES.busiestDay;
  const maxMinutes = Math.max(...minutesByWeekday);
  return (
    <Row align="flex-end">
      {minutesByWeekday.map((minutes, index) => {
        if (index >= WORKING_DAY_COUNT && minutes === 0) return null;
        const height = Math.max(MIN_BAR_LENGTH, (MAX_BAR_HEIGHT * minutes) / maxMinutes);
        const backgroundColor = index + 1 === weekday ? accent : muted;
        return (
          <Column key={index} isFlexible gap={10}>
            <View style={[styles.weekdayBar, { height, backgroundColor }]} />
            <CanvasText size={15} color={ink} style={styles.centered}>
              {formatWeekday(index + 1)}
            </CanvasText>
          </Column>
        );
      })}
    </Row>
  );
}

interface RankingBarsProps {
  ranking: CourseRanking;
  palette: Palette;
  formatValue: (value: number) => string;
}

export function RankingBars({ ranking, palette, formatValue }: RankingBarsProps): ReactNode {
  return (
    <Column gap={16}>
      {ranking.map(({ course, value }, index) => {
        const width = Math.max(MIN_BAR_LENGTH, (CONTENT_WIDTH * value) / ranking[0].value);
        const backgroundColor = index === 0 ? palette.accent : palette.muted;
        return (
          <Column key={index} gap={6}>
            <Row gap={12}>
              <CanvasText size={15} color={palette.ink} style={styles.flexible}>
                {formatCourseName(course)}
              </CanvasText>
              <CanvasText size={15} weight="800" color={palette.ink}>
                {formatValue(value)}
              </CanvasText>
            </Row>
            <View style={[styles.rankingBar, { width, backgroundColor }]} />
          </Column>
        );
      })}
    </Column>
  );
}

/** From the top of the stack. */
const BOOK_SPINES = [
  { backgroundColor: '#FDE68A', width: 236, height: 44, marginLeft: 40 },
  { backgroundColor: '#F9A8D4', width: 262, height: 52, marginLeft: 8 },
  { backgroundColor: '#A5F3FC', width: 250, height: 42, marginLeft: 44 },
  { backgroundColor: '#FDBA74', width: 276, height: 54, marginLeft: 14 },
  { backgroundColor: '#DDD6FE', width: 268, height: 46, marginLeft: 28 },
];

export function BookStack({ titles }: { titles: string[] }): ReactNode {
  const { background, muted } = PALETTES.books;
  return (
    <Column gap={4}>
      {titles.slice(0, BOOK_SPINES.length).map((title, index) => (
        <Row key={title} gap={12} style={[styles.spine, BOOK_SPINES[index]]}>
          <View style={styles.spineBand} />
          <CanvasText size={15} weight="700" color={background} style={styles.flexible}>
            {title}
          </CanvasText>
          <View style={styles.spineBand} />
        </Row>
      ))}
      <View style={[styles.shelf, { backgroundColor: muted }]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centered: { textAlign: 'center' },
  weekdayBar: { borderRadius: 28 },
  rankingBar: { height: 34, borderRadius: 17 },
  spine: { borderRadius: 7, paddingHorizontal: 12 },
  spineBand: {
    width: 5,
    alignSelf: 'stretch',
    opacity: 0.25,
    backgroundColor: PALETTES.books.background,
  },
  shelf: { height: 10, borderRadius: 5 },
});
