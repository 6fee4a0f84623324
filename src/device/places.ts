import type { Position } from '@nextbell/contract';
import type { EnterpriseNetwork } from '@nextbell/contract/campus/places';
import type { ComponentType } from 'react';
import type { MapPinProps } from '@/shared/design-system/MapPin';

export interface MapMarker {
  id: string;
  position: Position;
  /** The accessible name. */
  label: string;
  pin: MapPinProps;
  onPress?: () => void;
}

export interface MapPolygon {
  id: string;
  outline: Position[];
  fillColor: string;
  strokeColor: string;
}

export interface MapViewProps {
  label: string;
  /** The camera moves to show these whenever their bounds change. Must not be empty. */
  focus: Position[];
  markers: MapMarker[];
  polygons?: MapPolygon[];
  route?: Position[];
  onPress?: (position: Position) => void;
}

export interface WifiProfile extends Omit<EnterpriseNetwork, 'realm' | 'usesSisPassword'> {
  username: string;
  password: string;
}

/** `saved` does not imply a connection: the network may be out of range. */
export type WifiSetupResult = 'saved' | 'cancelled' | 'unsupported';

export interface PlaceServices {
  /** Opens a `tel:` or `mailto:` URL. Rejects if no installed app handles it. */
  openContactUrl(url: string): Promise<void>;
  /** Asks the system to save the network. Rejects unless the profile authenticates the server. */
  saveWifiProfile(profile: WifiProfile): Promise<WifiSetupResult>;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
