const RAIL_WIDTH = 88;
const SIDEBAR_WIDTH = 240;
/** The narrowest phone that screens are designed for. */
const MIN_COLUMN_WIDTH = 320;
/** A column may be narrower than that when it is measured in unscaled text. */
const MIN_SCALED_COLUMN_WIDTH = 280;
const MIN_RAIL_WINDOW_WIDTH = RAIL_WIDTH + 2 * MIN_COLUMN_WIDTH;
const MIN_SIDEBAR_WINDOW_WIDTH = 1000;
/** Excludes phones in landscape. */
const MIN_SIDEBAR_WINDOW_HEIGHT = 500;

export const MAX_TWO_COLUMN_WIDTH = 1120;

export interface WindowLayout {
  hasSidebar: boolean;
  /** The sidebar is narrow, with each label below its icon. */
  isRail: boolean;
  sidebarWidth: number;
  hasTwoColumns: boolean;
}

/** Depends on the window and not the device, so that split screen gets the layout that fits. */
export function getWindowLayout({
  width,
  height,
  fontScale,
}: Record<'width' | 'height' | 'fontScale', number>): WindowLayout {
  if (width < MIN_RAIL_WINDOW_WIDTH || height < MIN_SIDEBAR_WINDOW_HEIGHT) {
    return { hasSidebar: false, isRail: false, sidebarWidth: 0, hasTwoColumns: false };
  }
  const isRail = width < MIN_SIDEBAR_WINDOW_WIDTH;
  const sidebarWidth = isRail ? RAIL_WIDTH : SIDEBAR_WIDTH;
  const columnWidth = (width - sidebarWidth) / 2;
  return {
    hasSidebar: true,
    isRail,
    sidebarWidth,
    hasTwoColumns: columnWidth / fontScale >= MIN_SCALED_COLUMN_WIDTH,
  };
}
