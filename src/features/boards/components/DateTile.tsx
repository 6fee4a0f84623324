import type { SchoolDate } from '@nextbell/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS, type Tone } from '@/shared/design-system/tokens';
import { getDateLocale } from '@/shared/i18n/activeLanguage';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Decorative: the adjacent text must state the date. */
export function DateTile({ date, tone }: { date: SchoolDate; tone: Tone }): ReactNode {
  useTranslation();
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].tint;
  const localDate = parseISO(date);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text variant="micro" color={tone}>
        {format(localDate, 'LLL', { locale: getDateLocale() })}
      </Text>
      <Text variant="headline" color={tone} isTabular>
        {localDate.getDate()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    minWidth: 56,
    minHeight: 56,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
}));
