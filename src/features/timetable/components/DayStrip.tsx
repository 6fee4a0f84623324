import type { SchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, resolveColor, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DayPlan } from '../model/dayPlan';

const MAX_DOT_COUNT = 4;
/** Seven labels must share one row. The selected date is also in the page's title. */
const MAX_FONT_SCALE = 1.4;

interface DayStripProps {
  plans: DayPlan[];
  selectedDate: SchoolDate;
  today: SchoolDate;
  onSelect: (date: SchoolDate) => void;
}

export function DayStrip({ plans, selectedDate, today, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('schedule.meeting.date')} gap={0}>
      {plans.map(({ date, items }) => {
        const isSelected = date === selectedDate;
        const activeItems = items.filter(item => !item.meeting.cancellation && !item.isTrial);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatDate(date)}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              color={isSelected ? 'onAccent' : 'soft'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(date, 'shortWeekday')}
            </Text>
            <Text
              variant="section"
              color={isSelected ? 'onAccent' : 'main'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {Number(date.slice(8))}
            </Text>
            <Row gap={2} style={styles.dots}>
              {activeItems.slice(0, MAX_DOT_COUNT).map(({ meeting }) => {
                const color = resolveColor(theme, isSelected ? 'onAccent' : meeting.course.tone);
                return <View key={meeting.id} style={[styles.dot, { backgroundColor: color }]} />;
              })}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: 7, borderRadius: RADIUS.field },
  today: { backgroundColor: tones.accent.tint },
  selected: { backgroundColor: tones.accent.ink },
  dots: { height: 6 },
  dot: { width: 4, height: 4, borderRadius: 2 },
}));
