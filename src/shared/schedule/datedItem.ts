import type { Interval } from '@nextbell/contract';
import type { IconName } from '../design-system/Icon';
import type { Tone } from '../design-system/tokens';
import type { DestinationLink } from '../navigation/link';

/** Anything with a date, in one shape for highlights and digests. Texts are already localized. */
export interface DatedItem {
  /** Stable, because dismissals refer to it. */
  id: string;
  kind:
    | 'exam'
    | 'deadline'
    | 'cut'
    | 'library'
    | 'closure'
    | 'task'
    | 'absence'
    | 'grades'
    | 'enrolment'
    | 'loan'
    | 'booking'
    | 'event'
    | 'job';
  title: string;
  source: string;
  /** The field that has the school's own words, which may be machine-translated. */
  translatableField?: 'title' | 'source';
  /** Null for a notice whose text has no parsable date. */
  interval: Interval | null;
  /** How long before `interval` starts the item becomes a highlight. */
  leadDays: number;
  /** The source's original wording, if it differs from `title`. */
  originalText?: string;
  url?: string;
  /** The screen that shows the item. */
  link?: DestinationLink;
  icon: IconName;
  tone: Tone;
}
