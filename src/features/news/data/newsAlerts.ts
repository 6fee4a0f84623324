import { createKeywordAlertSource } from '@/features/boards';
import type { ReminderType } from '@/shared/schedule/reminder';
import { newsTopic } from './newsTopic';

export const newsAlertType: ReminderType = {
  id: 'newsKeyword',
  titleKey: 'news.alert.title',
  descriptionKey: 'news.alert.description',
  icon: 'newspaper-outline',
  tone: 'blue',
  isOnByDefault: true,
};

export const newsAlertSource = createKeywordAlertSource(newsTopic, {
  type: newsAlertType,
  getText: post => post.title,
  getLink: ({ isArticle, url, boardId }) =>
    isArticle ? { id: 'article', params: { url } } : { id: 'news', params: { board: boardId } },
});
