import type { SchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { formatDate } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';
import { Column } from './Layout';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { RADIUS, type Tone } from './tokens';

/** A weekday above its day of the month. Decorative: the row's text must state the date. */
export function DayTile({ date, tone }: { date: SchoolDate; tone: Tone }): ReactNode {
  useTranslation();
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column aria-hidden align="center" style={[styles.tile, { backgroundColor }]}>
      <Text variant="micro" color={tone}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="section" color={tone} isTabular>
        {Number(date.slice(-2))}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    minWidth: 46,
    paddingHorizontal: 4,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: RADIUS.field,
  },
}));
