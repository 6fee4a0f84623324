import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '科目',
  tabs: {
    info: '情報',
    syllabus: 'シラバス',
    folder: 'フォルダ',
    tasks: 'タスク',
  },
  nextClass: '次の授業',
  listedRoom: '大学の登録は{{room}}',
  estimate: '試算',
  notices: '関連するお知らせ',
  choose: '科目を選択',
  notFound: '時間割にない科目です',
  syllabus: {
    objectives: '到達目標',
    grading: '成績評価',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: '中間試験',
      final: '期末試験',
      homework: '課題',
      quizzes: '小テスト',
      attendance: '出席',
      coursework: '平常点',
    },
    weeklyPlan: '授業計画',
    thisWeek: '今週',
    officeHours: 'オフィスアワー：{{hours}}',
    unpublished: 'シラバスは未公開です',
    unpublishedMessage: '先生がまだ公開していません。下に引いて再確認できます。',
    textbooks: {
      title: '教科書',
      count_other: '{{count}}冊',
      required: '指定教科書',
      furtherReading: '参考書',
      syllabusesRead: 'シラバス{{totalCount}}件中{{readCount}}件を取得',
      byCourse: '科目別',
      none: '教科書の記載なし',
    },
  },
};
