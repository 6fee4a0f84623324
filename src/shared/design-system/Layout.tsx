import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { createStyleCache } from './styleCache';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  wraps?: boolean;
}

const getLayoutStyle = createStyleCache();

function renderStack(
  flexDirection: 'row' | undefined,
  { gap, align, justify, isFlexible, wraps, style, ...props }: RowProps,
): ReactNode {
  const layoutStyle = getLayoutStyle({
    flexDirection,
    rowGap: gap,
    columnGap: gap,
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    flexWrap: wraps ? 'wrap' : undefined,
  });
  return <View style={style ? [layoutStyle, style] : layoutStyle} {...props} />;
}

export function Column(props: StackProps): ReactNode {
  return renderStack(undefined, props);
}

export function Row({ gap = 8, align = 'center', ...props }: RowProps): ReactNode {
  return renderStack('row', { gap, align, ...props });
}
