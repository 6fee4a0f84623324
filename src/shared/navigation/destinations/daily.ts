import { defineDestinations } from '../destination';

export const dailyDestinations = defineDestinations({
  today: {
    path: 'today',
    titleKey: 'today.title',
    icon: 'sunny-outline',
    tone: 'green',
    keywords: 'next class home 今天 下一堂',
    tab: { index: 0, selectedIcon: 'sunny' },
  },
  campus: {
    path: 'campus',
    titleKey: 'campus.title',
    icon: 'grid-outline',
    tone: 'green',
    keywords: 'closure typhoon 校園 停課 颱風',
    tab: { index: 4, selectedIcon: 'grid' },
  },
  transit: {
    path: 'transit',
    titleKey: 'transit.title',
    icon: 'bus-outline',
    tone: 'blue',
    keywords: 'bus metro mrt youbike shuttle 交通 公車 捷運 接駁車',
  },
  weather: {
    path: 'weather',
    titleKey: 'weather.title',
    icon: 'partly-sunny-outline',
    tone: 'yellow',
    keywords: 'rain forecast air aqi 天氣 下雨 空氣',
  },
  arrange: {
    path: 'today/arrange',
    titleKey: 'today.arrange.title',
    icon: 'options-outline',
    tone: 'purple',
    keywords: 'cards order hide 排列 卡片',
  },
  coursePicker: {
    path: 'timetable/pick',
    titleKey: 'schedule.picker.title',
    icon: 'checkbox-outline',
    tone: 'green',
  },
  settings: {
    path: 'settings',
    titleKey: 'settings.title',
    icon: 'person-outline',
    tone: 'neutral',
    keywords: 'profile language dark sign out 設定 語言 深色 登出',
  },
  reminders: {
    path: 'settings/reminders',
    titleKey: 'reminders.title',
    icon: 'notifications-outline',
    tone: 'pink',
    keywords: 'notifications alerts 提醒 通知',
  },
  commute: {
    path: 'settings/home',
    titleKey: 'commute.title',
    icon: 'home-outline',
    tone: 'orange',
    keywords: 'commute location 住處 通勤',
  },
});
