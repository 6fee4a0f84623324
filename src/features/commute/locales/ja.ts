import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '自宅と通学時間',
  homeSet: '自宅を設定済み',
  homeUnset: '自宅はどこですか？',
  homeReason:
    '自宅で設定すると、Nextbellが出発時刻を計算します。位置情報はこの端末の外に出ません。',
  useLocation: '現在地を使う',
  removeHome: '自宅を削除',
  homeRemoved: '自宅を削除しました',
  denied: 'Nextbellの位置情報がオフです。通学時間は下から選べます。',
  enableLocation: '位置情報をオン',
  unavailable: '現在地を取得できません。再試行するか、下から通学時間を選んでください。',
  travelTime: '自宅からの通学時間',
  travelHint: '距離だけで推定しています。普段の所要時間がわかれば選んでください。',
  estimated: '約{{duration}}',
  notSet: '未設定',
  tooFar: '遠すぎて推定できません',
};
