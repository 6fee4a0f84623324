import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '채용',
  detailTitle: '채용 공고',
  search: '공고·기관 검색',
  openCount_other: '공고 {{count}}개',
  fitFilter: '내 공강에 맞춤',
  fittingCount_other: '{{count}}개는 수업과 안 겹쳐요',
  kindLabel: '근무 형태',
  kind: {
    partTime: '알바',
    internship: '인턴',
    fullTime: '정규직',
  },
  fit: {
    fits: '시간표에 맞음',
    flexible: '시간 조정 가능',
    clashes: '수업과 겹침',
  },
  free: '공강이에요',
  pay: '급여',
  hours: '근무 시간',
  deadline: '지원 마감',
  applyBy: '{{date}}까지 지원',
  closed: '마감',
  keywordExample: '예: 實習, Python',
  empty: '공고가 없어요',
  emptyHint: '종을 누르면 원하는 공고가 올라올 때 알려 드려요.',
  reminder: {
    title: '저장한 공고',
    description: '마감 3일 전과 하루 전',
  },
  alert: {
    title: '채용 키워드',
    description: '맞는 새 공고가 올라올 때',
  },
};
