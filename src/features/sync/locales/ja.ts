import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '同期',
  lastSynced: '最終同期 {{time}}',
  never: '未同期',
  nothingWaiting: '同期待ちなし',
  waiting_other: '{{count}}件の変更が同期待ち',
  refused_other: '{{count}}件の変更を同期できませんでした',
  refusedHint: 'すべてこの端末に保存されています。',
  offlineHint: '変更は端末に保存され、あとで同期されます。',
  scope: 'タスク・試験・ノート・お気に入りは端末間で同期されます。写真はこの端末だけに残ります。',
  collections: {
    tasks: 'タスク',
    exams: '試験',
    notes: 'ノート',
    cards: '「今日」のカード',
    favourites: 'お気に入り',
    savedItems: '保存した項目',
    trialCourses: '仮の科目',
  },
};
