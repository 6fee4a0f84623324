import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS, type Tone } from '@/shared/design-system/tokens';
import { joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { sumLoad, type Deadline, type TermWeek } from '../model/timeline';

const CHART_HEIGHT = 112;
/** Keeps a light term from filling the chart. */
const MIN_SCALE_LOAD = 8;

/** From the top of a bar to its bottom. */
const SERIES = [
  { id: 'other', tone: 'blue' },
  { id: 'tasks', tone: 'green' },
  { id: 'exams', tone: 'pink' },
] as const satisfies { id: string; tone: Tone }[];

function getSeriesId({ category }: Deadline): (typeof SERIES)[number]['id'] {
  return category === 'tasks' || category === 'exams' ? category : 'other';
}

interface LoadChartProps {
  weeks: TermWeek[];
  /** Null outside the term. */
  currentWeek: number | null;
}

export function LoadChart({ weeks, currentWeek }: LoadChartProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const heightPerLoad = CHART_HEIGHT / Math.max(MIN_SCALE_LOAD, ...weeks.map(({ load }) => load));
  const heavyWeeks = weeks.filter(({ week, isHeavy }) => isHeavy && week >= (currentWeek ?? 1));

  return (
    <Card>
      <Text role="heading" variant="headline">
        {heavyWeeks.length > 0
          ? t('deadlines.heavyWeeks', {
              count: heavyWeeks.length,
              weeks: joinList(heavyWeeks.map(({ week }) => String(week))),
            })
          : t('deadlines.noHeavyWeeks')}
      </Text>
      {/* The list below gives the same figures as text. */}
      <Row aria-hidden gap={0} align="flex-end">
        {weeks.map(({ week, deadlines }) => (
          <Column key={week} isFlexible gap={6} align="center">
            <Column
              justify="flex-end"
              style={[styles.track, week === currentWeek && styles.currentTrack]}
            >
              {SERIES.map(({ id, tone }) => {
                const load = sumLoad(deadlines.filter(deadline => getSeriesId(deadline) === id));
                return (
                  <View
                    key={id}
                    style={{ height: load * heightPerLoad, backgroundColor: tones[tone].ink }}
                  />
                );
              })}
            </Column>
            <Text
              variant="micro"
              color={week === currentWeek ? 'accent' : 'quiet'}
              align="center"
              allowFontScaling={false}
              style={styles.weekLabel}
            >
              {week % 2 === (currentWeek ?? 1) % 2 ? week : null}
            </Text>
          </Column>
        ))}
      </Row>
      <Row aria-hidden wraps gap={16}>
        {[...SERIES].reverse().map(({ id, tone }) => (
          <Row key={id} gap={6}>
            <View style={[styles.swatch, { backgroundColor: tones[tone].ink }]} />
            <Text variant="caption" color="soft">
              {t(`deadlines.categories.${id}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: '72%',
    height: CHART_HEIGHT,
    borderRadius: 4,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  currentTrack: { backgroundColor: colors.border },
  weekLabel: { minWidth: 20, height: 14 },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.pill },
}));
