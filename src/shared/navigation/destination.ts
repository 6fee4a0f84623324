import type { ParseKeys } from 'i18next';
import type { IconName } from '../design-system/Icon';
import type { Tone } from '../design-system/tokens';

export interface Destination {
  /** Used by `nextbell://` links and notifications. Parameters go in the query string. */
  path: string;
  titleKey: ParseKeys;
  icon: IconName;
  tone: Tone;
  /** Tabs only. */
  selectedIcon?: IconName;
}
