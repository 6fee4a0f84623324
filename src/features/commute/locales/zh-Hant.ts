import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '住處與通勤時間',
  homeSet: '已設定住處',
  homeUnset: '你住在哪裡？',
  homeReason: '在家時設定一次，下一堂就能算出該出門的時間。位置只會留在這支手機。',
  useLocation: '使用目前位置',
  removeHome: '移除住處',
  homeRemoved: '已移除住處',
  denied: '下一堂沒有定位權限，你仍可在下方選擇通勤時間。',
  enableLocation: '開啟定位',
  unavailable: '找不到你的位置。請再試一次，或在下方選擇通勤時間。',
  travelTime: '從住處出發的通勤時間',
  travelHint: '估計值只依距離計算；如果知道平常要多久，請直接選擇。',
  estimated: '約 {{duration}}',
  notSet: '未設定',
  tooFar: '距離太遠，無法估計',
};
