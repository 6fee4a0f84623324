import type { ReactNode } from 'react';
import { Column } from '@/shared/design-system/Layout';
import { ProgressRing } from '@/shared/design-system/ProgressRing';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import type { Tone } from '@/shared/design-system/tokens';
import { formatClockDigits } from '@/shared/i18n/format';

const DIAL_SIZE = 240;

interface TimerDialProps {
  seconds: number;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  heading: string;
  caption: string;
}

export function TimerDial({
  seconds,
  fraction,
  tone = 'accent',
  heading,
  caption,
}: TimerDialProps): ReactNode {
  const styles = useStyles();
  const digits = formatClockDigits(seconds);
  const hasHours = digits.length > 'mm:ss'.length;
  return (
    <Column align="center" style={styles.dial}>
      <ProgressRing size={DIAL_SIZE} fraction={fraction} tone={tone}>
        <Column accessible role="timer" align="center" style={styles.face}>
          <Text variant="strong" color={tone} align="center" maxFontSizeMultiplier={1.2}>
            {heading}
          </Text>
          <Text
            variant="display"
            isTabular
            maxFontSizeMultiplier={1}
            style={[styles.digits, hasHours && styles.digitsWithHours]}
          >
            {digits}
          </Text>
          <Text color="quiet" align="center" maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        </Column>
      </ProgressRing>
    </Column>
  );
}

const useStyles = createStyles(() => ({
  dial: { paddingVertical: 8 },
  face: { width: DIAL_SIZE - 44 },
  digits: { fontSize: 54, lineHeight: 64, letterSpacing: -1.5 },
  digitsWithHours: { fontSize: 40 },
}));
