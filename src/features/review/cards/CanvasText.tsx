import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

const MIN_DISPLAY_SIZE = 28;

interface CanvasTextProps extends TextProps {
  size: number;
  color: string;
  weight?: TextStyle['fontWeight'];
}

/** Part of an image, so it ignores the system's text size. */
export function CanvasText({
  size,
  color,
  weight = '600',
  style,
  ...props
}: CanvasTextProps): ReactNode {
  const isDisplay = size >= MIN_DISPLAY_SIZE;
  const typography = {
    color,
    fontSize: size,
    fontWeight: weight,
    lineHeight: Math.round(size * (isDisplay ? 1.2 : 1.35)),
    letterSpacing: isDisplay ? size * -0.03 : 0,
  };
  return <Text allowFontScaling={false} numberOfLines={1} style={[typography, style]} {...props} />;
}
