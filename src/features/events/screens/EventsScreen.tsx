import type { CampusEvent } from '@nextbell/contract/boards';
import { useMemo, useState, type ReactNode } from 'react';
import {
  FallbackNote,
  FeedStatus,
  NoMatches,
  NotificationsOffBanner,
  useTopicPosts,
} from '@/features/boards';
import { useSchedule } from '@/features/schedule';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow } from '@/shared/runtime/useNow';
import { createSearcher } from '@/shared/search';
import { useSearchResults } from '@/shared/search/useSearchResults';
import { EventCard } from '../components/EventCard';
import { EventFilterBar, type EventFilter } from '../components/EventFilterBar';
import { EventHero } from '../components/EventHero';
import { eventsTopic } from '../data/eventsTopic';
import { listEventClashes, listEventsWithPast, listUpcomingEvents } from '../model/events';

const eventSearcher = createSearcher(({ title, organizer, venue }: CampusEvent) => ({
  names: [title],
  details: [organizer, venue],
}));

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const now = useNow();
  const { result, posts, saved: followed } = useTopicPosts(eventsTopic);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<EventFilter>({
    category: 'all',
    campusId: null,
    hidesClashes: false,
  });

  function matchesFilter(event: CampusEvent): boolean {
    if (filter.campusId !== null && event.campusId !== filter.campusId) return false;
    if (filter.hidesClashes && listEventClashes(schedule, event, now).length > 0) return false;
    return ['all', 'followed', event.category].includes(filter.category);
  }

  const upcomingEvents = useMemo(() => listUpcomingEvents(posts, now), [posts, now]);
  const followedEvents = useMemo(
    () => listEventsWithPast(followed.posts, now),
    [followed.posts, now],
  );
  const candidates = filter.category === 'followed' ? followedEvents : upcomingEvents;
  const events = useSearchResults(eventSearcher, candidates, query).filter(matchesFilter);
  const nextFollowedEvent = upcomingEvents.find(followed.isSaved);
  const featuredEvent = nextFollowedEvent ?? upcomingEvents[0];
  const featuredLabel = t(nextFollowedEvent ? 'events.nextFollowed' : 'events.next');

  return (
    <ListScreen
      title={t('events.title')}
      isRefreshable
      header={
        <>
          <FeedStatus result={result} />
          {featuredEvent && (
            <>
              <Touchable onPress={() => navigate('event', { id: featuredEvent.id })}>
                <EventHero
                  event={featuredEvent}
                  label={featuredEvent.sessions.length > 0 ? featuredLabel : undefined}
                  now={now}
                />
              </Touchable>
              <Deferred>
                {nextFollowedEvent && <NotificationsOffBanner />}
                <Column gap={8}>
                  <SearchField label={t('events.search')} onChange={setQuery} />
                  <EventFilterBar events={upcomingEvents} filter={filter} onChange={setFilter} />
                </Column>
                {events.length === 0 && <NoMatches />}
              </Deferred>
            </>
          )}
          {!featuredEvent && result.data && (
            <EmptyState
              icon="ticket-outline"
              tone="pink"
              title={t('events.empty')}
              message={t('events.emptyHint')}
              action={{ label: t('news.browse'), onPress: () => navigate('news') }}
            />
          )}
          <FallbackNote feed={result.data} topic="events" />
        </>
      }
      data={events}
      firstFrameRowCount={0}
      renderItem={({ item }) => (
        <EventCard event={item} followed={followed} schedule={schedule} now={now} />
      )}
    />
  );
}
