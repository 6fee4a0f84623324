import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, resolveColor, useTheme } from './theme';
import { RADIUS, type Tone } from './tokens';

const GRADIENT_TRACK_COLOR = 'rgba(255, 255, 255, 0.25)';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone | 'onGradient';
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const trackColor = tone === 'onGradient' ? GRADIENT_TRACK_COLOR : theme.tones[tone].tint;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: resolveColor(theme, tone) }]}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({ bar: { height: 6, borderRadius: RADIUS.pill } }));
