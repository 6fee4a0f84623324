import { edgeCaseLogin } from '../../support/logins';

/** Each state of Today's large card: when it occurs and what it must say. Also drives screenshots. */
export const todayStates = [
  {
    name: 'first-class',
    now: '2026-10-20 07:00',
    en: /First class today.*Starts in3 h 10 min/,
    zh: /今天第一堂.*3 小時 10 分/,
  },
  {
    name: 'next-class',
    now: '2026-10-20 09:45',
    en: /Next class.*G312.*3F.*25 min.*on foot from the metro/,
    zh: /下一堂.*資料結構.*3 樓.*25 分鐘/,
  },
  {
    name: 'in-class',
    now: '2026-10-20 10:40',
    en: /In class.*Ends in1 h 20 min.*Break in 20 min.*Then Linear Algebra/,
    zh: /上課中.*20 分鐘後休息.*接著是線性代數/,
  },
  {
    name: 'between-periods',
    now: '2026-10-20 11:04',
    en: /On a break until 11:10/,
    zh: /休息到 11:10/,
  },
  {
    name: 'break',
    now: '2026-10-20 15:03',
    en: /Break.*A203.*7 min.*on foot from C508/,
    zh: /下課中.*從 C508 步行/,
  },
  {
    name: 'last-class',
    now: '2026-10-20 16:48',
    en: /Last class today.*Ends in12 min/,
    zh: /今天最後一堂.*12 分鐘/,
  },
  {
    name: 'done',
    now: '2026-10-20 19:30',
    en: /Done for today.*tomorrow.*08:10/,
    zh: /今天的課上完了.*明天/,
  },
  {
    name: 'no-classes',
    now: '2026-10-17 10:20',
    en: /No classes today.*Monday.*G415/,
    zh: /今天沒有課.*週一/,
  },
  {
    name: 'holiday',
    now: '2026-10-26 09:00',
    en: /Retrocession Day.*No classes today/,
    zh: /臺灣光復節/,
  },
  { name: 'closure', now: '2026-09-24 07:30', en: /Classes are cancelled today/, zh: /今天停課/ },
  { name: 'vacation', now: '2026-09-04 10:00', en: /3 days until term/, zh: /距離開學 3 天/ },
  {
    name: 'two-at-once',
    login: edgeCaseLogin,
    now: '2026-10-20 11:20',
    en: /Clashes with Everyday Statistics.*Only 10 min to reach/,
    zh: /與統計與生活衝堂/,
  },
  {
    name: 'campus-change',
    login: edgeCaseLogin,
    now: '2026-10-21 15:00',
    en: /Bb204.*B2.*Change to Tianmu campus, about 45 min/,
    zh: /要換到天母校區/,
  },
  {
    name: 'campus-change-too-short',
    login: edgeCaseLogin,
    now: '2026-10-20 13:02',
    en: /Only 10 min to reach Tianmu campus/,
    zh: /只有 10 分鐘可以趕到天母校區/,
  },
  {
    name: 'room-not-set',
    login: edgeCaseLogin,
    now: '2026-10-22 07:50',
    en: /RoomNot set yet/,
    zh: /尚未排定/,
  },
];
