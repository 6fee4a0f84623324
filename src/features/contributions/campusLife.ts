import { createKeywordLocalData, createTopicService } from '@/features/boards';
import { clubsTopic } from '@/features/clubs';
import {
  eventItemSource,
  eventReminderSource,
  eventReminderType,
  eventsTopic,
} from '@/features/events';
import {
  jobAlertSource,
  jobAlertType,
  jobItemSource,
  jobReminderSource,
  jobReminderType,
  jobsTopic,
} from '@/features/jobs';
import { lostFoundAlertSource, lostFoundAlertType, lostFoundTopic } from '@/features/lost-found';
import { newsAlertSource, newsAlertType, newsTopic } from '@/features/news';
import type { Contribution } from '@/shared/schedule/contribution';
import { combineItemSources } from '@/shared/schedule/itemSource';

export const campusLifeContributions: Contribution[] = [
  { service: createTopicService(newsTopic) },
  { service: createTopicService(lostFoundTopic) },
  { service: createTopicService(clubsTopic) },
  { service: createTopicService(eventsTopic), datedItems: eventItemSource },
  { service: createTopicService(jobsTopic), datedItems: jobItemSource },
  {
    reminders: {
      titleKey: 'news.reminderGroup',
      types: [newsAlertType, eventReminderType, jobReminderType, jobAlertType, lostFoundAlertType],
      source: combineItemSources([
        newsAlertSource,
        eventReminderSource,
        jobReminderSource,
        jobAlertSource,
        lostFoundAlertSource,
      ]),
    },
    localData: createKeywordLocalData({
      news: newsTopic.keywordsRecord,
      jobs: jobsTopic.keywordsRecord,
      lostFound: lostFoundTopic.keywordsRecord,
    }),
  },
];
