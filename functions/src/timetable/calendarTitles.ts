import type { LocalizedText } from '@nextbell/contract';

type TitleRow = [pattern: RegExp, zh: string, en: string];

/** The names match the bundled calendar's, so that an event keeps its identity once it is fetched. */
const EVENT_TITLES: TitleRow[] = [
  [/中秋/, '中秋節', 'Mid-Autumn Festival'],
  [/教師節/, '教師節', 'Teachers’ Day'],
  [/國慶/, '國慶日', 'National Day'],
  [/光復/, '臺灣光復節', 'Retrocession Day'],
  [/行憲/, '行憲紀念日', 'Constitution Day'],
  [/開國紀念|元旦/, '開國紀念日', 'New Year’s Day'],
  [/除夕|春節/, '春節', 'Lunar New Year'],
  [/和平紀念/, '和平紀念日', 'Peace Memorial Day'],
  [/兒童節|清明|掃墓/, '兒童節及清明節', 'Children’s Day and Tomb Sweeping Day'],
  [/勞動節/, '勞動節', 'Labour Day'],
  [/端午/, '端午節', 'Dragon Boat Festival'],
  [/放假.*校慶/, '校慶補假', 'University anniversary day off'],
  [/放假.*畢業典禮/, '畢業典禮補假', 'Commencement day off'],
  [/休退學申請截止/, '休退學申請截止', 'Last day to suspend or end studies'],
];

const RECURRING_ENTRY_TITLES: [pattern: RegExp, en: string][] = [
  [/學期開始$/, 'Term officially begins'],
  [/學期結束$/, 'Term officially ends'],
  [/^[寒暑]假結束$/, 'Vacation ends'],
  [/^註冊日$/, 'Registration day'],
  [/^學期1\/3退費基準日$/, 'Refund cut-off: one third of term'],
  [/^學期2\/3退費基準日$/, 'Refund cut-off: two thirds of term'],
  [/^學輔中心個別諮商開始$/, 'Individual counselling opens'],
  [/^學輔中心個別諮商結束$/, 'Individual counselling ends'],
  [/^校慶典禮暨園遊會/, 'University anniversary and fair'],
  [/^畢業典禮/, 'Commencement'],
  [/^體育表演會$/, 'Sports show'],
  [/^行政會議$/, 'Administrative meeting'],
  [/^校務會議$/, 'University council'],
  [/^教練會議$/, 'Coaches’ meeting'],
];

/** The short name of a holiday or deadline, e.g. 國慶日 for 國慶日遇例假日補假一日. */
export function getEventTitle(text: string): LocalizedText {
  const [, zh = text, en] = EVENT_TITLES.find(([pattern]) => pattern.test(text)) ?? [];
  return { zh, en: en ?? null };
}

export function getEntryTitle(text: string): LocalizedText {
  const [, en] = RECURRING_ENTRY_TITLES.find(([pattern]) => pattern.test(text)) ?? [];
  return { zh: text, en: en ?? null };
}
