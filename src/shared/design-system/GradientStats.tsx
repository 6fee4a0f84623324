import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenOpening } from '../runtime/ScreenOpening';
import { Column } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { GRADIENT_OVERLAY, RADIUS } from './tokens';

interface Stat {
  label: string;
  /** A stat without a value is omitted. */
  value: string | null;
}

/** A panel of labeled figures on a `GradientCard`. */
export function GradientStats({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  const knownStats = stats.filter(stat => stat.value);
  // One cell gives the panel its height.
  const visibleStats = useIsScreenOpening() ? knownStats.slice(0, 1) : knownStats;
  if (knownStats.length === 0) return null;
  return (
    <View style={styles.panel}>
      <View style={styles.cells}>
        {visibleStats.map(({ label, value }) => (
          <Column key={label} accessible gap={2} style={styles.cell}>
            <Text variant="caption" color="onGradientSoft">
              {label}
            </Text>
            <Text variant="headline" color="onGradient" isTabular>
              {value}
            </Text>
          </Column>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  panel: {
    paddingVertical: 12,
    borderRadius: RADIUS.field,
    backgroundColor: GRADIENT_OVERLAY,
    overflow: 'hidden',
  },
  // Clips the divider of the first cell of every wrapped line.
  cells: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1, rowGap: 12 },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: 14,
    paddingRight: 8,
    borderLeftWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.18)',
  },
}));
