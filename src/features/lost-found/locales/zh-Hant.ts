import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '失物招領',
  search: '搜尋拾獲物品',
  prompt: '掉東西了嗎？',
  watchHint: '有符合的物品公告時通知你。',
  watch: '幫我留意',
  watchList: '留意清單',
  editWatchList: '編輯留意清單',
  keywordExample: '例如：傘、AirPods',
  match: '符合',
  matchCount_other: '{{count}} 件可能是你的',
  noMatch: '還沒有符合的物品',
  description: '特徵',
  foundLocation: '拾獲地點',
  foundDate: '拾獲日期',
  claimLocation: '領取地點',
  readNotice: '查看公告',
  empty: '目前沒有招領公告',
  emptyHint: '拾獲物品不一定會公告，可以問問遺失地點附近的單位。',
  findOffice: '查詢單位電話',
  alertDescription: '拾獲物品符合留意清單時',
};
