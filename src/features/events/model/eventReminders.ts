import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  toInstant,
  toSchoolDate,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import type { CampusEvent } from '@nextbell/contract/boards';
import { t } from 'i18next';
import { createDeadlineItem, createDeadlineReminder, type PostDeadline } from '@/features/boards';
import { formatInterval, joinDetails, localizeText } from '@/shared/i18n/format';
import { buildPath, type DestinationLink } from '@/shared/navigation/link';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import { isAllDay } from './events';

export const eventReminderType: ReminderType = {
  id: 'event',
  titleKey: 'events.reminder.title',
  descriptionKey: 'events.reminder.description',
  icon: 'ticket-outline',
  tone: 'pink',
  isOnByDefault: true,
};

function getEventLink({ id }: CampusEvent): DestinationLink {
  return { id: 'event', params: { id } };
}

function getPreviousEvening(instant: Instant): Instant {
  return toInstant(addDays(toSchoolDate(instant), -1), '20:00');
}

function findSignUpDeadline(event: CampusEvent): PostDeadline | null {
  if (event.signUpDeadline === null) return null;
  return {
    post: event,
    dueAt: event.signUpDeadline,
    label: t('events.signUpCloses'),
    type: eventReminderType,
    link: getEventLink(event),
  };
}

/** Of sessions on consecutive days, only the first. */
function listOpeningSessions({ sessions }: CampusEvent): Interval[] {
  return sessions.filter((session, index) => {
    const previous = sessions[index - 1];
    return (
      !previous || countDaysBetween(toSchoolDate(previous.start), toSchoolDate(session.start)) > 1
    );
  });
}

export function planEventReminders(event: CampusEvent): Reminder[] {
  const sessionReminders = listOpeningSessions(event).flatMap(session => {
    const previousEvening = getPreviousEvening(session.start);
    const fireTimes = isAllDay(session)
      ? [previousEvening]
      : [previousEvening, session.start - HOUR_MS];
    return fireTimes.map(fireAt => ({
      id: `event/${event.id}/${session.start}/${fireAt}`,
      type: eventReminderType,
      title: event.title,
      body: joinDetails(formatInterval(session, toSchoolDate(fireAt)), event.venue),
      path: buildPath(getEventLink(event)),
      fireAt,
    }));
  });
  const deadline = findSignUpDeadline(event);
  return deadline
    ? [createDeadlineReminder(deadline, getPreviousEvening(deadline.dueAt)), ...sessionReminders]
    : sessionReminders;
}

export function listEventItems(event: CampusEvent): DatedItem[] {
  const sessionItems = listOpeningSessions(event).map((interval): DatedItem => ({
    id: `event/${event.id}/${interval.start}`,
    kind: 'event',
    title: event.title,
    source: event.organizer ?? localizeText(event.source),
    translatableField: 'title',
    interval,
    leadDays: 1,
    link: getEventLink(event),
    icon: eventReminderType.icon,
    tone: eventReminderType.tone,
  }));
  const deadline = findSignUpDeadline(event);
  return deadline ? [createDeadlineItem(deadline, 'event'), ...sessionItems] : sessionItems;
}
