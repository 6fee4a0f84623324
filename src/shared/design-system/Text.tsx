import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { createStyleCache } from './styleCache';
import { createStyles, resolveColor, useTheme } from './theme';
import { TYPOGRAPHY, WORDMARK_FONT, type ForegroundColor } from './tokens';

/** Titles are already large; both platforms scale them less than body text. */
const MAX_TITLE_SCALE = 1.4;
const MIN_TITLE_FONT_SIZE = 20;
const getTypographyStyle = memoizeByKey((style: TextStyle) => StyleSheet.create({ style }).style);
const getColorStyle = createStyleCache();

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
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
  const styles = useStyles();
  const colorStyle = getColorStyle({ color: resolveColor(useTheme(), color) });
  return (
    <NativeText
      maxFontSizeMultiplier={
        TYPOGRAPHY[variant].fontSize >= MIN_TITLE_FONT_SIZE ? MAX_TITLE_SCALE : undefined
      }
      style={[
        getTypographyStyle(TYPOGRAPHY[variant]),
        variant === 'wordmark' && WORDMARK_FONT,
        colorStyle,
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(() => ({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
