import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  kind: { water: '停水', power: '停電', waterAndPower: '停水停電', library: '圖書館閉館' },
  atLocation: '{{location}}{{event}}',
  libraryHoliday: '{{holiday}}圖書館閉館',
  source: { calendar: '學校行事曆', city: '臺北市 {{time}} 發布' },
  closure: {
    cancelled: '停課',
    unparsed: '請留意停班停課公告',
    none: '目前沒有停課公告',
    noneHint: '颱風或災害停課會顯示在這裡',
    unknown: '無法確認是否停課',
    unknownHint: '天候不佳時，請查看官方公告',
  },
};
