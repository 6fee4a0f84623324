import { defineDestinations } from '../destination';

export const systemDestinations = defineDestinations({
  widgets: {
    path: 'settings/widgets',
    titleKey: 'widgets.title',
    icon: 'apps-outline',
    tone: 'teal',
    keywords: 'widgets lock screen countdown watch siri shortcuts 小工具 鎖定畫面 倒數 手錶 捷徑',
  },
});
