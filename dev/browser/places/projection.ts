import type { Position } from '@nextbell/contract';
import type { MapRegion } from '@/device/mapRegion';

export interface Pixel {
  x: number;
  y: number;
}

/** The user's pan, in pixels, and zoom, relative to the fitted region. */
export interface Camera extends Pixel {
  zoom: number;
}

interface Projection {
  toPixel: (position: Position) => Pixel;
  toPosition: (pixel: Pixel) => Position;
}

export function createProjection(
  { latitude, longitude, latitudeDelta, longitudeDelta }: MapRegion,
  { width, height }: { width: number; height: number },
  camera: Camera,
): Projection {
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  const yScale =
    Math.min(height / latitudeDelta, width / (longitudeDelta * longitudeScale)) * camera.zoom;
  const xScale = yScale * longitudeScale;
  const center = { x: width / 2 + camera.x, y: height / 2 + camera.y };
  return {
    toPixel: ({ lat, lng }) => ({
      x: center.x + (lng - longitude) * xScale,
      y: center.y - (lat - latitude) * yScale,
    }),
    toPosition: ({ x, y }) => ({
      lat: latitude - (y - center.y) / yScale,
      lng: longitude + (x - center.x) / xScale,
    }),
  };
}
