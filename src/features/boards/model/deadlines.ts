import { DAY_MS, MINUTE_MS, toSchoolDate, type Instant } from '@nextbell/contract';
import type { Post } from '@nextbell/contract/boards';
import type { Tone } from '@/shared/design-system/tokens';
import { formatDateTime, joinDetails } from '@/shared/i18n/format';
import { buildPath, type DestinationLink } from '@/shared/navigation/link';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';

const CLOSING_SOON_DAYS = 4;

/** The sign-up or application deadline of a saved post. */
export interface PostDeadline {
  post: Post;
  dueAt: Instant;
  /** What closes, already translated. */
  label: string;
  type: ReminderType;
  link: DestinationLink;
}

export function getDeadlineTone(dueAt: Instant, now: Instant): Tone {
  return dueAt >= now && dueAt - now < CLOSING_SOON_DAYS * DAY_MS ? 'orange' : 'neutral';
}

export function createDeadlineReminder(
  { post, dueAt, label, type, link }: PostDeadline,
  fireAt: Instant,
): Reminder {
  return {
    id: `${type.id}/${post.id}/deadline/${fireAt}`,
    type,
    title: post.title,
    body: joinDetails(label, formatDateTime(dueAt, toSchoolDate(fireAt))),
    path: buildPath(link),
    fireAt,
  };
}

export function createDeadlineItem(
  { post, dueAt, label, type, link }: PostDeadline,
  kind: DatedItem['kind'],
): DatedItem {
  return {
    id: `${kind}/${post.id}/deadline`,
    kind,
    title: post.title,
    source: label,
    translatableField: 'title',
    interval: { start: dueAt, end: dueAt + MINUTE_MS },
    leadDays: CLOSING_SOON_DAYS,
    link,
    icon: type.icon,
    tone: type.tone,
  };
}
