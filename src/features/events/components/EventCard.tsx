import { toSchoolDate, type Instant } from '@nextbell/contract';
import type { CampusEvent } from '@nextbell/contract/boards';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { DateTile, getDeadlineTone, PostCard, type SavedPosts } from '@/features/boards';
import { Badge } from '@/shared/design-system/Badge';
import { IconButton } from '@/shared/design-system/IconButton';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import type { Tone } from '@/shared/design-system/tokens';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { formatDate, formatInterval, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import {
  findDisplayedSession,
  getSignUpStatus,
  hasEventEnded,
  listEventClashes,
} from '../model/events';

const FEW_SEATS_THRESHOLD = 10;
const TONE_BY_CATEGORY: Record<CampusEvent['category'], Tone> = {
  talk: 'blue',
  workshop: 'teal',
  career: 'yellow',
  arts: 'purple',
  sports: 'green',
  other: 'pink',
};

function listBadges(
  event: CampusEvent,
  schedule: Schedule,
  now: Instant,
): { label: string; tone: Tone }[] {
  const { seatsLeft, signUpDeadline } = event;
  const status = getSignUpStatus(event, now);
  const [clash] = listEventClashes(schedule, event, now);
  const badges: { label: string; tone: Tone }[] = [];
  if (clash)
    badges.push({
      label: t('events.clash', { course: formatCourseName(clash.course) }),
      tone: 'red',
    });
  if (status === 'full' || status === 'closed')
    return [...badges, { label: t(`events.status.${status}`), tone: 'neutral' }];
  if (seatsLeft !== null) {
    badges.push({
      label: t('events.seatCount', { count: seatsLeft }),
      tone: seatsLeft < FEW_SEATS_THRESHOLD ? 'orange' : 'green',
    });
  }
  if (signUpDeadline !== null) {
    const date = formatDate(toSchoolDate(signUpDeadline), 'monthDay');
    badges.push({
      label: t('events.signUpBy', { date }),
      tone: getDeadlineTone(signUpDeadline, now),
    });
  }
  return badges;
}

interface EventCardProps {
  event: CampusEvent;
  followed: SavedPosts<CampusEvent>;
  schedule: Schedule;
  now: Instant;
}

export function EventCard({ event, followed, schedule, now }: EventCardProps): ReactNode {
  useTranslation();
  const navigate = useNavigate();
  const isLargeText = useIsLargeText();
  const session = findDisplayedSession(event, now);
  const hasEnded = hasEventEnded(event, now);
  const tone = hasEnded ? 'neutral' : TONE_BY_CATEGORY[event.category];
  const isFollowed = followed.isSaved(event);
  const badges = hasEnded ? [] : listBadges(event, schedule, now);
  const tile = session ? (
    <DateTile
      date={toSchoolDate(hasEnded ? session.start : Math.max(session.start, now))}
      tone={tone}
    />
  ) : (
    <IconTile icon="ticket-outline" size="large" tone={tone} />
  );

  return (
    <PostCard
      link={{ id: 'event', params: { id: event.id } }}
      onPress={() => navigate('event', { id: event.id })}
      accessory={
        <IconButton
          icon={isFollowed ? 'notifications' : 'notifications-outline'}
          color={isFollowed ? 'accent' : 'quiet'}
          label={t(isFollowed ? 'events.unfollowNamed' : 'events.followNamed', {
            title: event.title,
          })}
          onPress={() => followed.toggleSaved(event)}
        />
      }
      header={
        <Row gap={12} align="flex-start">
          {!isLargeText && tile}
          <Column isFlexible gap={2}>
            <TranslatedText variant="section" numberOfLines={3}>
              {event.title}
            </TranslatedText>
            <Text variant="label" color="soft">
              {session ? formatInterval(session, toSchoolDate(now)) : t('events.undated')}
            </Text>
            <TranslatedText variant="caption" color="quiet" numberOfLines={2}>
              {event.venue ?? localizeText(event.source)}
            </TranslatedText>
          </Column>
        </Row>
      }
    >
      {badges.length > 0 && (
        <Row wraps gap={6}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </PostCard>
  );
}
