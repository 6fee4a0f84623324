import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'サークル',
  tab: {
    clubs: 'サークル',
    exchange: '交換留学',
    chat: 'チャット',
  },
  search: 'サークルを検索',
  empty: 'サークルをお探しですか？',
  emptyHint: 'Nextbellには大学のサークル一覧がありません。学生会に聞いてみましょう。',
  association: '学生会',
  noExchange: '交換留学のお知らせなし',
  noExchangeHint: '手続きと書類は「書類とFAQ」にあります。',
  chat: {
    warning: '大学やNextbellの運営ではありません',
    warningHint: 'パスワードや身分証番号をグループで教えないでください。',
    unofficial: '非公式',
    empty: 'グループをここにまとめる',
    emptyHint: 'クラス・寮・サークルの招待リンクを追加できます。自分だけに表示されます。',
    add: 'グループを追加',
    name: 'グループ名',
    link: '招待リンク',
    invalidLink: 'https:// で始まるリンクを貼り付けてください',
  },
};
