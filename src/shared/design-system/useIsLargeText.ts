import { useWindowDimensions } from 'react-native';

/** Narrower than this, measured in unscaled text, side-by-side layouts must stack. */
const MIN_ROW_LAYOUT_WIDTH = 280;

export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
