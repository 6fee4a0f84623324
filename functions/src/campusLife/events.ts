import type { Interval } from '@nextbell/contract';
import type { CampusEvent, PostDetails } from '@nextbell/contract/boards';
import { findCount } from '../parsing/numbers';
import { parseProseIntervals } from '../website/proseIntervals';
import {
  findCategory,
  findDeadline,
  findField,
  inferCampusId,
  parseVenueRoom,
  type PostText,
} from './postText';

/** Selects events on a general board, and rejects the results and cancellations of events. */
export const EVENT_TITLE_PATTERN =
  /^(?!.*(名單|得獎|獲獎|榮獲|取消|停辦)).*(講座|演講|論壇|研討會|說明會|分享會|工作坊|研習|音樂會|展覽|博覽會|競賽|活動)/;

const CATEGORY_PATTERNS = {
  career: /職涯|就業|履歷|面試|徵才|企業/,
  workshop: /工作坊|研習|實作|體驗|workshop/i,
  talk: /講座|演講|論壇|研討會|說明會|分享會|座談/,
  arts: /音樂|展覽|[聯特畫影]展|演出|公演|舞蹈|電影|藝術/,
  sports: /[球盃]賽|路跑|運動|錦標賽|體育/,
};
const MAX_SESSION_COUNT = 40;

function findSessions(text: PostText): Interval[] {
  const dateText = findField(text, ['活動日期', '講座日期', '展期', '日期']);
  const timeText = findField(text, ['活動時間', '講座時間', '演講時間', '日期時間', '時間']);
  const sessions = parseProseIntervals([dateText, timeText].join(' '), text.referenceDate);
  // A date in a title that mentions signing up is the deadline.
  if (sessions.length > 0 || /截止|報名|申請/.test(text.title)) return sessions;
  return parseProseIntervals(text.title, text.referenceDate);
}

function parseCount(text: string | null | undefined): number | null {
  return findCount(text ?? '', /(\d{1,6})/);
}

function findSeats(text: PostText): Pick<CampusEvent, 'capacity' | 'seatsLeft'> {
  const seatText = findField(text, ['活動名額', '報名人數', '人數上限', '名額']) ?? '';
  const [capacityText, remainderText] = seatText.split(/[尚剩]餘/);
  // 額滿為止 means "until full".
  const isFull = /已額滿|[【(（]額滿[】)）]/.test(text.title + seatText);
  return {
    capacity: parseCount(capacityText),
    seatsLeft: isFull ? 0 : parseCount(findField(text, ['剩餘名額', '尚餘名額']) ?? remainderText),
  };
}

export function parseEvent(text: PostText): PostDetails<CampusEvent> {
  const venue = findField(text, ['活動地點', '講座地點', '演講地點', '地點']);
  const signUpLink = text.links.find(
    ({ url, context }) => url.startsWith('http') && /報名|regist|sign.?up/i.test(context),
  );
  return {
    category: findCategory(CATEGORY_PATTERNS, text.title) ?? 'other',
    organizer: findField(text, ['主辦單位', '主辦', '承辦單位']),
    sessions: findSessions(text).slice(0, MAX_SESSION_COUNT),
    venue,
    room: parseVenueRoom(venue ?? ''),
    campusId: inferCampusId(venue ?? text.title),
    ...findSeats(text),
    signUpDeadline: findDeadline(text, [
      '報名截止',
      '報名期限',
      '報名期間',
      '報名時間',
      '報名日期',
    ]),
    signUpUrl: signUpLink?.url ?? null,
  };
}
