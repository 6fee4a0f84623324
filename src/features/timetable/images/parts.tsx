import type { BellTimes } from '@nextbell/contract';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { WeekGridColumn } from '@/shared/design-system/weekGridLayout';
import type { PatternBlock } from '../model/weeklyPattern';

export interface ImageSize {
  width: number;
  height: number;
}

/** An image fills its parent, and ignores the app's theme. */
export interface TimetableImageProps {
  title: string;
  subtitle: string;
  columns: WeekGridColumn<PatternBlock>[];
  /** The visible periods only. */
  bellTimes: BellTimes;
}

/** Text that ignores the system's font scale, because the canvas has a fixed size. */
export function ImageText(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

export function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

export function countLanes({ columns }: TimetableImageProps): number {
  return sumBy(columns, column => column.laneCount);
}
