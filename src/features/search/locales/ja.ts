import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  field: '科目、ノート、教室、ニュース…',
  scope: '端末に保存された内容を検索するので、オフラインでも使えます。',
  recent: '最近の検索',
  recentCleared: '検索履歴を消去しました',
  resultCount_other: '{{count}}件',
  showMore: 'もっと見る',
  noMatch: '見つかりません',
  noMatchHint: '短い語句や、中国語・英語の名称でお試しください。',
  groups: {
    features: '機能',
    courses: '科目',
    tasks: 'タスク',
    notes: 'ノート',
    teachers: '教員',
    rooms: '教室',
    news: 'ニュース',
    events: 'イベント',
    places: '場所',
  },
  features: {
    title: 'すべての機能',
    field: '機能を検索',
    shortcuts: 'ショートカット',
    hint: '星を付けた機能は「今日」のショートカットになります。',
    add: '{{name}}をお気に入りに追加',
    remove: '{{name}}をお気に入りから削除',
    categories: {
      classes: '授業',
      study: '学習',
      records: '学業',
      library: '図書館',
      places: 'キャンパス周辺',
      campusLife: '学生生活',
      app: 'Nextbell',
    },
  },
};
