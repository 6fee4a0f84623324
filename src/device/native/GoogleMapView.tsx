import type { Position } from '@nextbell/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';
import { MapPin } from '@/shared/design-system/MapPin';
import { useTheme } from '@/shared/design-system/theme';
import { getMapRegion } from '../mapRegion';
import type { MapMarker, MapViewProps } from '../places';

const CAMERA_DURATION_MS = 300;
const PIN_RENDER_TIMEOUT_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Google Maps rasterizes a tracked view on every frame, so tracking stops once the pin is drawn. */
function StaticMarker({ position, label, pin, onPress }: MapMarker): ReactNode {
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), PIN_RENDER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={label}
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={pin.isFilled ? 3 : 2}
      tracksViewChanges={isTracked}
      stopPropagation
      onPress={onPress}
    >
      <MapPin {...pin} />
    </Marker>
  );
}

function ThemedMapView({
  label,
  focus,
  markers,
  polygons,
  route,
  onPress,
}: MapViewProps): ReactNode {
  const { scheme, tones } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = getMapRegion(focus);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (!isReady) return;
    const target = { latitude, longitude, latitudeDelta, longitudeDelta };
    mapRef.current?.animateToRegion(target, CAMERA_DURATION_MS);
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={scheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      poiClickEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {polygons?.map(({ id, outline, fillColor, strokeColor }) => (
        <Polygon
          key={id}
          coordinates={outline.map(toLatLng)}
          fillColor={fillColor}
          strokeColor={strokeColor}
        />
      ))}
      {route && (
        <Polyline
          coordinates={route.map(toLatLng)}
          strokeColor={tones.blue.ink}
          strokeWidth={5}
          zIndex={1}
        />
      )}
      {markers.map(marker => (
        // A changed pin must remount to be rasterized again.
        <StaticMarker key={marker.id + JSON.stringify(marker.pin)} {...marker} />
      ))}
    </MapView>
  );
}

/** Remounts for a new color scheme, because Android reads `userInterfaceStyle` only on creation. */
export function GoogleMapView(props: MapViewProps): ReactNode {
  return <ThemedMapView key={useTheme().scheme} {...props} />;
}
