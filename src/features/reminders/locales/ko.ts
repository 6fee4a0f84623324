import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '알림',
  next: '다음 알림',
  later: '그다음',
  scheduled: '예약된 알림',
  nextAt: '다음: {{time}}',
  noneScheduled: '예약된 알림 없음',
  noneScheduledHint: '켜 둔 알림은 일정이 다가오면 여기에 표시돼요.',
  permission: {
    off: '알림이 꺼져 있어요',
    allow: '알림 켜기',
    reason: '수업 전에 강의실을, 휴강은 바로 알려 드려요.',
  },
  inexact: {
    title: '알림이 늦을 수 있어요',
    message: 'Nextbell에 ‘알람 및 리마인더’를 허용하지 않으면 Android가 알림을 늦출 수 있어요.',
    action: '정확한 알림 허용',
  },
  group: {
    classes: '수업',
    travel: '등교',
    summaries: '요약',
    notices: '학교 공지',
  },
  leadTime: '수업 전 알림 시점',
  morningTime: '아침 시간',
  eveningTime: '저녁 시간',
  needsCommute: '출발 알림에 필요해요',
  type: {
    class: {
      title: '수업 전',
      description: '강의실과 층 안내',
    },
    leaveHome: {
      title: '집에서 나갈 시간',
      description: '비 예보가 있으면 15분 일찍',
    },
    rainGear: {
      title: '우산',
      description: '이동 중 비가 올 것 같을 때',
    },
    morningDigest: {
      title: '아침 요약',
      description: '오늘 수업과 주요 소식',
    },
    tomorrowPreview: {
      title: '내일 미리 보기',
      description: '전날 저녁',
    },
    sundayPreview: {
      title: '일요일 미리 보기',
      description: '다음 주 일정',
    },
    closure: {
      title: '휴교',
      description: '태풍 등 재해',
    },
    cut: {
      title: '단수·정전',
      description: '전날 저녁',
    },
    library: {
      title: '도서관 휴관',
      description: '전날 저녁',
    },
  },
  message: {
    class: '{{time}} {{course}}',
    leave: '출발할 시간이에요',
    leaveEarly: '비 예보가 있어요. 일찍 출발하세요',
    leaveBody: '{{course}} 수업은 {{time}}에 시작해요. 약 {{duration}} 걸려요.',
    morningDigest: '오늘: {{classes}}',
    tomorrowPreview: '내일: {{classes}}',
    sundayPreview: '다음 주: {{classes}}',
    classCount_other: '수업 {{count}}개',
    noClasses: '수업 없음',
    firstClass: '첫 수업: {{weekday}} {{line}}',
  },
};
