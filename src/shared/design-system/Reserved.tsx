import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenOpening } from '../runtime/ScreenOpening';
import { createStyleCache } from './styleCache';

const getSizeStyle = createStyleCache();

interface Size {
  height: number;
  width?: number;
}

export function Placeholder({ height, width }: Size): ReactNode {
  return <View style={getSizeStyle({ height, width })} />;
}

/** Holds the place of `children` in a screen's first frame, so that the content below paints sooner. */
export function Reserved({ children, ...size }: Size & { children: ReactNode }): ReactNode {
  return useIsScreenOpening() ? <Placeholder {...size} /> : children;
}
