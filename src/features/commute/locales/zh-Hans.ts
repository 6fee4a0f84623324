import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '住处与通勤时间',
  homeSet: '已设置住处',
  homeUnset: '你住在哪里？',
  homeReason: '在家时设置一次，“下一堂”就能算出该出门的时间。位置只会留在这部手机。',
  useLocation: '使用当前位置',
  removeHome: '移除住处',
  homeRemoved: '已移除住处',
  denied: '“下一堂”没有定位权限，你仍可在下方选择通勤时间。',
  enableLocation: '开启定位',
  unavailable: '找不到你的位置。请再试一次，或在下方选择通勤时间。',
  travelTime: '从住处出发的通勤时间',
  travelHint: '估计值只按距离计算；如果知道平常要多久，请直接选择。',
  estimated: '约 {{duration}}',
  notSet: '未设置',
  tooFar: '距离太远，无法估计',
};
