import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  kind: {
    water: '停水',
    power: '停电',
    waterAndPower: '停水停电',
    library: '图书馆闭馆',
  },
  atLocation: '{{location}}{{event}}',
  libraryHoliday: '{{holiday}}图书馆闭馆',
  source: {
    calendar: '校历',
    city: '台北市 {{time}} 发布',
  },
  closure: {
    cancelled: '停课',
    unparsed: '请留意停班停课公告',
    none: '目前没有停课公告',
    noneHint: '台风或灾害停课会显示在这里',
    unknown: '无法确认是否停课',
    unknownHint: '天气不佳时，请查看官方公告',
  },
};
