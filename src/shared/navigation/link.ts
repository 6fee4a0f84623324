import type { DestinationParams } from './destination';
import { destinations, type DestinationId } from './destinations';

export interface DestinationLink {
  id: DestinationId;
  params?: DestinationParams;
}

/** The path of a `nextbell://` link or a notification. */
export function buildPath({ id, params = {} }: DestinationLink): string {
  const query = Object.entries(params).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return query.length > 0 ? `${destinations[id].path}?${query.join('&')}` : destinations[id].path;
}
