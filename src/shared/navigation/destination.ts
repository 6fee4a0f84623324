import type { ParseKeys } from 'i18next';
import type { IconName } from '../design-system/Icon';
import type { Tone } from '../design-system/tokens';

export interface Destination {
  /** Used by `nextbell://` links and notifications. Parameters go in the query string. */
  path: string;
  titleKey: ParseKeys;
  icon: IconName;
  tone: Tone;
  /** Search terms in English and Chinese. A screen that needs parameters has none. */
  keywords?: string;
  /** Makes the destination a bottom tab. */
  tab?: { index: number; selectedIcon: IconName };
}

/** Parameters can come from a link, so they are strings that the screen must validate. */
export type DestinationParams = Partial<Record<string, string>>;

export function defineDestinations<Id extends string>(
  destinations: Record<Id, Destination>,
): Record<Id, Destination> {
  return destinations;
}
