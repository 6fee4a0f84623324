import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '学科',
  call: '電話',
  email: 'メール',
  website: 'サイト',
  schoolWebsite: '大学のサイト',
  news: '学科のお知らせ',
  noNews: 'お知らせはありません',
  faculty: '教員',
  myTeachers: '担当教員',
  otherTeachers: 'その他の担当教員',
  portal: '学科ポータル',
  tool: {
    rooms: '部屋の予約',
    lockers: 'ロッカー',
    repairs: '故障の報告',
  },
  advisor: {
    title: '指導教員',
    choose: '指導教員を選択',
    change: '変更',
    reset: '指定しない',
  },
  teacher: {
    title: '教員',
    choose: '教員を選択',
    office: '研究室',
    officeHours: 'オフィスアワー',
    syllabusHours: 'シラバス記載のオフィスアワー',
    timetable: '時間割を見る',
    courses: '履修中の科目',
    noContact: '連絡先の記載なし',
    noContactHint: 'シラバスを見るか、学科事務室にお尋ねください。',
  },
};
