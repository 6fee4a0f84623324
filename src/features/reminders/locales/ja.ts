import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '通知',
  next: '次の通知',
  later: 'その後',
  scheduled: '予定されている通知',
  nextAt: '次回：{{time}}',
  noneScheduled: '予定なし',
  noneScheduledHint: 'オンにした通知は、予定が近づくとここに表示されます。',
  permission: {
    off: '通知がオフです',
    allow: '通知をオンにする',
    reason: '授業前に教室をお知らせし、休講もすぐにお伝えします。',
  },
  inexact: {
    title: '通知が遅れる場合があります',
    message:
      'Nextbellに「アラームとリマインダー」を許可しないと、Androidが通知を遅らせることがあります。',
    action: '正確な通知を許可',
  },
  group: {
    classes: '授業',
    travel: '通学',
    summaries: 'まとめ',
    notices: '大学のお知らせ',
  },
  leadTime: '授業の何分前',
  morningTime: '朝の時刻',
  eveningTime: '夜の時刻',
  needsCommute: '出発の通知に必要です',
  type: {
    class: {
      title: '授業前',
      description: '教室と階をお知らせ',
    },
    leaveHome: {
      title: '家を出る時間',
      description: '雨の予報なら15分早く',
    },
    rainGear: {
      title: '雨具',
      description: '移動中に雨が降りそうなとき',
    },
    morningDigest: {
      title: '朝のまとめ',
      description: 'その日の授業と注目情報',
    },
    tomorrowPreview: {
      title: '明日の予定',
      description: '前日の夜',
    },
    sundayPreview: {
      title: '日曜のお知らせ',
      description: '翌週の予定',
    },
    closure: {
      title: '休校',
      description: '台風などの災害',
    },
    cut: {
      title: '断水・停電',
      description: '前日の夜',
    },
    library: {
      title: '図書館の休館',
      description: '前日の夜',
    },
  },
  message: {
    class: '{{time}} {{course}}',
    leave: '出発の時間です',
    leaveEarly: '雨の予報です。早めに出発を',
    leaveBody: '{{course}}は{{time}}開始です。移動に約{{duration}}かかります。',
    morningDigest: '今日：{{classes}}',
    tomorrowPreview: '明日：{{classes}}',
    sundayPreview: '来週：{{classes}}',
    classCount_other: '授業{{count}}件',
    noClasses: '授業なし',
    firstClass: '最初の授業：{{weekday}} {{line}}',
  },
};
