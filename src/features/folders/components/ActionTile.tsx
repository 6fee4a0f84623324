import type { ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import type { IconName } from '@/shared/design-system/Icon';
import { IconTile } from '@/shared/design-system/IconTile';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import type { Tone } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';

interface ActionTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, tone, label, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.cell, useIsLargeText() && styles.fullWidth]}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="label" align="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  cell: { flex: 1 },
  fullWidth: { minWidth: '100%' },
  card: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 12 },
}));
