import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { resolveColor, useTheme } from './theme';
import { TYPOGRAPHY, type ForegroundColor } from './tokens';

/** Titles are already large; both platforms scale them less than body text. */
const MAX_TITLE_SCALE = 1.4;
const MIN_TITLE_FONT_SIZE = 20;
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  align?: TextStyle['textAlign'];
  /** Fixed-width digits, for numbers that tick or line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'main',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        typography.fontSize >= MIN_TITLE_FONT_SIZE ? MAX_TITLE_SCALE : undefined
      }
      style={[
        typography,
        { color: resolveColor(theme, color), textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
