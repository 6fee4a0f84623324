import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { GRADIENT_OVERLAY, RADIUS, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone | 'onGradient';
}

export function Badge({ label, tone = 'accent' }: BadgeProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const backgroundColor = tone === 'onGradient' ? GRADIENT_OVERLAY : tones[tone].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="label" color={tone} align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.field,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
}));
