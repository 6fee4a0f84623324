import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '失物招领',
  search: '搜索拾获物品',
  prompt: '掉东西了吗？',
  watchHint: '有符合的物品公告时通知你。',
  watch: '帮我留意',
  watchList: '留意清单',
  editWatchList: '编辑留意清单',
  keywordExample: '例如：傘、AirPods',
  match: '符合',
  matchCount_other: '{{count}} 件可能是你的',
  noMatch: '还没有符合的物品',
  description: '特征',
  foundLocation: '拾获地点',
  foundDate: '拾获日期',
  claimLocation: '领取地点',
  readNotice: '查看公告',
  empty: '目前没有招领公告',
  emptyHint: '拾获物品不一定会公告，可以问问遗失地点附近的单位。',
  findOffice: '查询单位电话',
  alertDescription: '拾获物品符合留意清单时',
};
