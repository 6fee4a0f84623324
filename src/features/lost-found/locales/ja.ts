import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '落とし物',
  search: '拾得物を検索',
  prompt: '落とし物ですか？',
  watchHint: '該当する物が掲載されたら通知します。',
  watch: '通知を設定',
  watchList: '探し物リスト',
  editWatchList: '探し物を編集',
  keywordExample: '例：傘、AirPods',
  match: '該当',
  matchCount_other: '候補{{count}}件',
  noMatch: 'まだ該当なし',
  description: '特徴',
  foundLocation: '拾得場所',
  foundDate: '拾得日',
  claimLocation: '受取場所',
  readNotice: 'お知らせを読む',
  empty: '拾得物の掲載なし',
  emptyHint: '掲載されない拾得物もあります。なくした場所に近い窓口にお尋ねください。',
  findOffice: '窓口を探す',
  alertDescription: '探し物に該当する拾得物があるとき',
};
