import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { createStyles } from './theme';
import type { ForegroundColor } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface StatCardProps {
  value: string;
  /** A value without a unit is set smaller, because it is usually a phrase. */
  unit?: string;
  color?: ForegroundColor;
  title: string;
  caption?: string;
  onPress?: () => void;
  children?: ReactNode;
}

/** A large figure with its title. Place two in `<Row wraps gap={12} align="stretch">`. */
export function StatCard({
  value,
  unit,
  color,
  title,
  caption,
  onPress,
  children,
}: StatCardProps): ReactNode {
  const styles = useStyles();
  const style = [styles.cell, useIsLargeText() && styles.fullWidth];
  const card = (
    <Card style={styles.card}>
      <Text
        variant={unit === undefined ? 'headline' : 'display'}
        color={color}
        isTabular
        style={unit === undefined && styles.phrase}
      >
        {value}
        {unit ? <Text variant="strong" color={color} style={styles.unit}>{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="quiet">
          {caption}
        </Text>
      ) : null}
      {children}
    </Card>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {card}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {card}
    </View>
  );
}

const useStyles = createStyles(() => ({
  cell: { flex: 1, minWidth: '40%' },
  fullWidth: { minWidth: '100%' },
  card: { flexGrow: 1, gap: 4 },
  unit: { letterSpacing: 0 },
  phrase: { paddingVertical: 5 },
}));
