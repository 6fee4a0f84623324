import type { Position } from '@nextbell/contract';
import { useRef, useState, type MouseEvent, type PointerEvent, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getMapRegion, type MapRegion } from '@/device/mapRegion';
import type { MapViewProps } from '@/device/places';
import { MapPin } from '@/shared/design-system/MapPin';
import { useTheme } from '@/shared/design-system/theme';
import { createProjection, type Camera } from './projection';
import { STREETS } from './streets';

const ZOOM_STEP = 1.2;
const MAX_CLICK_DRAG_PIXELS = 4;

interface ViewportProps extends MapViewProps {
  region: MapRegion;
  size: { width: number; height: number };
}

function Viewport({ region, size, markers, polygons, route, onPress }: ViewportProps): ReactNode {
  const { colors, tones } = useTheme();
  const [camera, setCamera] = useState<Camera>({ x: 0, y: 0, zoom: 1 });
  const dragDistanceRef = useRef(0);
  const { toPixel, toPosition } = createProjection(region, size, camera);

  function formatPoints(positions: Position[]): string {
    return positions
      .map(toPixel)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  function panCamera({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons === 0) return;
    dragDistanceRef.current += Math.hypot(movementX, movementY);
    setCamera(({ x, y, zoom }) => ({ x: x + movementX, y: y + movementY, zoom }));
  }

  function zoomCamera(factor: number): void {
    setCamera(({ x, y, zoom }) => ({ x: x * factor, y: y * factor, zoom: zoom * factor }));
  }

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    if (dragDistanceRef.current > MAX_CLICK_DRAG_PIXELS) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress?.(toPosition({ x: clientX - left, y: clientY - top }));
  }

  return (
    <>
      <svg
        aria-hidden
        {...size}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={{ background: colors.well, cursor: 'grab', touchAction: 'none' }}
        onPointerDown={() => (dragDistanceRef.current = 0)}
        onPointerMove={panCamera}
        onWheel={({ deltaY }) => zoomCamera(deltaY < 0 ? ZOOM_STEP : 1 / ZOOM_STEP)}
        onDoubleClick={() => zoomCamera(2)}
        onClick={handleClick}
      >
        {STREETS.map((street, index) => (
          <polyline
            key={index}
            points={formatPoints(street)}
            stroke={colors.card}
            strokeWidth={7}
          />
        ))}
        {polygons?.map(({ id, outline, fillColor, strokeColor }) => (
          <polygon key={id} points={formatPoints(outline)} fill={fillColor} stroke={strokeColor} />
        ))}
        {route && (
          <polyline
            data-testid="route"
            points={formatPoints(route)}
            stroke={tones.blue.ink}
            strokeWidth={5}
          />
        )}
      </svg>
      {markers.map(({ id, position, label, pin, onPress: onMarkerPress }) => {
        const { x, y } = toPixel(position);
        return (
          <Pressable
            key={id}
            role={onMarkerPress ? 'button' : 'img'}
            aria-label={label}
            onPress={onMarkerPress}
            style={{ position: 'absolute', left: x, top: y, transform: 'translate(-50%, -50%)' }}
          >
            <MapPin {...pin} />
          </Pressable>
        );
      })}
    </>
  );
}

/** Drag to pan; scroll or double-click to zoom. */
export function SvgMapView(props: MapViewProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const region = getMapRegion(props.focus);
  return (
    <View
      role="group"
      aria-label={props.label}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.height > 0 && (
        <Viewport key={JSON.stringify(region)} {...props} region={region} size={size} />
      )}
    </View>
  );
}
