import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useIsScreenOpening } from '../runtime/ScreenOpening';
import { Column } from './Layout';
import { useTheme } from './theme';
import type { Tone } from './tokens';

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  /** Drawn in a lighter color after `fraction`, e.g. for credits in progress. */
  pendingFraction?: number;
  tone?: Tone;
  /** Centered in the ring. It must state the value, because the ring is decorative. */
  children: ReactNode;
}

export function ProgressRing({
  size,
  fraction,
  pendingFraction = 0,
  tone = 'accent',
  children,
}: ProgressRingProps): ReactNode {
  const { ink, tint } = useTheme().tones[tone];
  const isOpening = useIsScreenOpening();
  const strokeWidth = Math.min(size / 11, 14);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  function renderArc(arcFraction: number, opacity: number): ReactNode {
    if (!(arcFraction > 0)) return null;
    const strokeDasharray = [Math.min(arcFraction, 1) * circumference, circumference];
    return (
      <Circle
        {...circle}
        stroke={ink}
        opacity={opacity}
        strokeDasharray={strokeDasharray}
        strokeLinecap="round"
        transform={`rotate(-90 ${center} ${center})`}
      />
    );
  }

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      {!isOpening && (
        <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
          <Circle {...circle} stroke={tint} />
          {renderArc(fraction + pendingFraction, 0.3)}
          {renderArc(fraction, 1)}
        </Svg>
      )}
      {children}
    </Column>
  );
}
