import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  kind: {
    water: '단수',
    power: '정전',
    waterAndPower: '단수·정전',
    library: '도서관 휴관',
  },
  atLocation: '{{location}} {{event}}',
  libraryHoliday: '{{holiday}} 도서관 휴관',
  source: {
    calendar: '학사 일정',
    city: '타이베이시, {{time}}',
  },
  closure: {
    cancelled: '휴강',
    unparsed: '휴교 공지를 확인하세요',
    none: '휴교 공지 없음',
    noneHint: '태풍 등 재해 시 표시돼요',
    unknown: '휴교 여부 확인 불가',
    unknownHint: '날씨가 나쁘면 공식 공지를 확인하세요',
  },
};
