import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '동기화',
  lastSynced: '마지막 동기화 {{time}}',
  never: '동기화 전',
  nothingWaiting: '대기 중인 변경 없음',
  waiting_other: '변경 {{count}}건 동기화 대기',
  refused_other: '변경 {{count}}건을 동기화하지 못했어요',
  refusedHint: '모두 이 휴대폰에 저장되어 있어요.',
  offlineHint: '변경 내용은 여기 저장되고 나중에 동기화돼요.',
  scope: '할 일, 시험, 노트, 즐겨찾기는 기기 간에 동기화돼요. 사진은 이 휴대폰에만 남아요.',
  collections: {
    tasks: '할 일',
    exams: '시험',
    notes: '노트',
    cards: '오늘 카드',
    favourites: '즐겨찾기',
    savedItems: '저장한 항목',
    trialCourses: '모의 과목',
  },
};
