import {
  getWeekday,
  isDateInRange,
  type DateRange,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, resolveColor, useTheme } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { listWeekdays } from '@/shared/design-system/weekGridLayout';
import { formatDate, formatWeekday, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getWeekNumber } from '@/shared/schedule/calendar';
import { firstWeekdayRecord } from '@/shared/schedule/firstWeekday';
import { useRecord } from '@/shared/storage/useRecord';
import { ITEM_KINDS, TONE_BY_KIND, type CalendarItem, type ItemKind } from '../model/calendarItems';
import { listMonthWeeks } from '../model/months';

/** These kinds change the day's classes, so they fill its cell. */
const FILLED_KINDS: ItemKind[] = ['closure', 'holiday', 'exam'];
/** Eight columns must share one row. The list below the grid scales without a limit. */
const MAX_FONT_SCALE = 1.4;

interface DayCellProps {
  date: SchoolDate;
  items: CalendarItem[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, items, isToday, isSelected, onPress }: DayCellProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const kind = ITEM_KINDS.find(candidate => items.some(item => item.kind === candidate));
  const fillTone = kind && FILLED_KINDS.includes(kind) ? TONE_BY_KIND[kind] : undefined;
  const dotColor = kind && resolveColor(theme, isToday ? 'onAccent' : TONE_BY_KIND[kind]);
  return (
    <Touchable
      aria-label={joinDetails(formatDate(date), ...items.map(item => item.title))}
      onPress={onPress}
      style={[
        styles.cell,
        fillTone && { backgroundColor: theme.tones[fillTone].tint },
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={kind || isToday ? 'strong' : 'body'}
        color={isToday ? 'onAccent' : (fillTone ?? 'main')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
    </Touchable>
  );
}

interface MonthGridProps {
  month: DateRange;
  terms: Term[];
  items: CalendarItem[];
  today: SchoolDate;
  selectedDate: SchoolDate | null;
  onSelect: (date: SchoolDate) => void;
}

export function MonthGrid({
  month,
  terms,
  items,
  today,
  selectedDate,
  onSelect,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const firstWeekday = useRecord(firstWeekdayRecord);
  const labelProps = {
    variant: 'micro',
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  function findWeekNumber(dates: SchoolDate[]): number | undefined {
    const mondays = dates.filter(date => getWeekday(date) === 1);
    return terms.flatMap(term => mondays.flatMap(monday => getWeekNumber(term, monday) ?? []))[0];
  }

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.header}>
        <Text {...labelProps} color="accent" style={styles.weekNumber}>
          {t('calendar.weekColumn')}
        </Text>
        {listWeekdays(firstWeekday).map(weekday => (
          <Text key={weekday} {...labelProps} color="quiet" style={styles.weekday}>
            {formatWeekday(weekday)}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(month, firstWeekday).map(dates => (
        <Row key={dates[0]} gap={0}>
          <Text {...labelProps} color="accent" style={styles.weekNumber}>
            {findWeekNumber(dates)}
          </Text>
          {dates.map(date =>
            isDateInRange(date, month) ? (
              <DayCell
                key={date}
                date={date}
                items={items.filter(item => item.kind !== 'staff' && isDateInRange(date, item))}
                isToday={date === today}
                isSelected={date === selectedDate}
                onPress={() => onSelect(date)}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, text, tones }) => ({
  card: { padding: 8, gap: 0 },
  header: { paddingVertical: 6 },
  weekNumber: { width: 28 },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.field,
  },
  today: { backgroundColor: tones.accent.ink },
  selected: { borderColor: text.main },
  dot: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2 },
}));
