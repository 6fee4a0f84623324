import type { ComponentType } from 'react';
import { AgendaImage, getAgendaSize } from './AgendaImage';
import { getGridSize, GridImage } from './GridImage';
import type { ImageSize, TimetableImageProps } from './parts';
import { getTimelineSize, TimelineImage } from './TimelineImage';
import { getWallpaperSize, WallpaperImage } from './WallpaperImage';

export const IMAGE_STYLE_IDS = ['grid', 'agenda', 'timeline', 'wallpaper'] as const;
export type ImageStyleId = (typeof IMAGE_STYLE_IDS)[number];

interface ImageStyle {
  Image: ComponentType<TimetableImageProps>;
  /** In points. */
  getSize: (props: TimetableImageProps) => ImageSize;
}

export const imageStyles: Record<ImageStyleId, ImageStyle> = {
  grid: { Image: GridImage, getSize: getGridSize },
  agenda: { Image: AgendaImage, getSize: getAgendaSize },
  timeline: { Image: TimelineImage, getSize: getTimelineSize },
  wallpaper: { Image: WallpaperImage, getSize: getWallpaperSize },
};
