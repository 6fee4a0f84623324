import type { ReactNode } from 'react';
import { NotificationsOffBanner, PostNotice, RemovedPost, useTopicPosts } from '@/features/boards';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Text } from '@/shared/design-system/Text';
import { formatTimeRange } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow } from '@/shared/runtime/useNow';
import { formatCourseName } from '@/shared/schedule/format';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { EventFacts } from '../components/EventFacts';
import { EventHero } from '../components/EventHero';
import { eventsTopic } from '../data/eventsTopic';
import { findNextSession, getSignUpStatus, listEventClashes } from '../model/events';

export function EventScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useDestinationParams();
  const openUrl = useOpenUrl();
  const schedule = useSchedule();
  const now = useNow();
  const { result, posts, saved: followed } = useTopicPosts(eventsTopic);
  const event = posts.find(post => post.id === id);

  if (!event) {
    return (
      <Screen title={t('events.detailTitle')}>
        <QueryState result={result}>{() => <RemovedPost listId="events" />}</QueryState>
      </Screen>
    );
  }

  const isFollowed = followed.isSaved(event);
  const signUpStatus = getSignUpStatus(event, now);
  return (
    <Screen title={t('events.detailTitle')} isRefreshable>
      <EventHero event={event} now={now} />
      <TranslationNotice />
      <Deferred>
        {listEventClashes(schedule, event, now).map(meeting => (
          <Banner
            key={meeting.id}
            tone="red"
            title={t('events.clash', { course: formatCourseName(meeting.course) })}
            message={formatTimeRange(meeting)}
          />
        ))}
        {signUpStatus === 'closed' && (
          <Banner icon="lock-closed-outline" title={t('events.status.closed')} />
        )}
        <EventFacts event={event} now={now} />
        <Column gap={8}>
          {signUpStatus === 'open' && (
            <Button
              icon="open-outline"
              label={t('events.signUp')}
              onPress={() => openUrl(event.signUpUrl ?? event.url)}
            />
          )}
          <Button
            variant="secondary"
            icon={isFollowed ? 'notifications-off-outline' : 'notifications-outline'}
            label={t(isFollowed ? 'events.unfollow' : 'events.follow')}
            onPress={() => followed.toggleSaved(event)}
          />
          {findNextSession(event, now) && (
            <Text variant="caption" color="quiet" align="center">
              {t('events.followHint')}
            </Text>
          )}
        </Column>
        {isFollowed && <NotificationsOffBanner />}
        <PostNotice post={event} />
      </Deferred>
    </Screen>
  );
}
