import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenOpening } from '../runtime/ScreenOpening';
import { createStyleCache } from './styleCache';

const getSizeStyle = createStyleCache();

interface ReservedProps {
  height: number;
  width?: number;
  children: ReactNode;
}

/** Holds the place of `children` in a screen's first frame, so that the content below paints sooner. */
export function Reserved({ height, width, children }: ReservedProps): ReactNode {
  return useIsScreenOpening() ? <View style={getSizeStyle({ height, width })} /> : children;
}
