import { DAY_MS } from '@nextbell/contract';
import type { Post } from '@nextbell/contract/boards';
import { t } from 'i18next';
import { buildPath, type DestinationLink } from '@/shared/navigation/link';
import type { LocalData } from '@/shared/schedule/contribution';
import { defineItemSource, type ItemSource } from '@/shared/schedule/itemSource';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import type { RecordDefinition } from '@/shared/storage/record';
import { findMatchingKeyword, type Keyword } from '../model/keywords';
import { listUniquePosts } from '../model/trackedFeed';
import type { Topic } from './topic';

/** Must stay below the reconciler's ledger retention, or an alert could be delivered again. */
const ALERT_LIFETIME_MS = 3 * DAY_MS;

interface KeywordAlertOptions<Item> {
  type: ReminderType;
  getText: (post: Item) => string;
  getLink: (post: Item) => DestinationLink;
}

/** One alert for each post that arrived after a matching keyword was added. */
export function createKeywordAlertSource<Item extends Post>(
  topic: Topic<Item>,
  { type, getText, getLink }: KeywordAlertOptions<Item>,
): ItemSource<Reminder> {
  return defineItemSource(
    () => ({ feed: topic.query.record, keywords: topic.keywordsRecord }),
    ({ feed, keywords }) =>
      listUniquePosts(feed).flatMap((post): Reminder[] => {
        const arrivalTime = feed?.arrivalTimes[post.id];
        if (arrivalTime === undefined) return [];
        const earlierKeywords = keywords.filter(({ addedAt }) => addedAt < arrivalTime);
        const keyword = findMatchingKeyword(earlierKeywords, getText(post));
        if (!keyword) return [];
        return [
          {
            id: `${type.id}/${post.id}`,
            type,
            title: t('news.keywords.alertTitle', { keyword: keyword.text }),
            body: post.title,
            path: buildPath(getLink(post)),
            fireAt: arrivalTime,
            deliverUntil: arrivalTime + ALERT_LIFETIME_MS,
          },
        ];
      }),
  );
}

export function createKeywordLocalData(
  recordByTopic: Record<string, RecordDefinition<Keyword[]>>,
): ItemSource<LocalData> {
  return defineItemSource<Record<string, Keyword[]>, LocalData>(
    () => recordByTopic,
    keywordsByTopic => {
      const count = Object.values(keywordsByTopic).flat().length;
      return count > 0
        ? [
            {
              label: t('news.keywords.count', { count }),
              key: 'alertKeywords',
              value: keywordsByTopic,
            },
          ]
        : [];
    },
  );
}
