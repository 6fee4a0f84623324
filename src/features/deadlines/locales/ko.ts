import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '마감',
  viewLabel: '보기',
  views: {
    timeline: '타임라인',
    term: '주차별',
  },
  filterLabel: '유형',
  categories: {
    tasks: '할 일',
    exams: '시험',
    school: '학사',
    library: '도서관',
    activities: '행사·채용',
    notices: '공지',
    other: '기타',
  },
  overdue: '기한 지남',
  thisWeek: '이번 주',
  nextWeek: '다음 주',
  nothingDue: '마감이 없어요',
  emptyMessage: '할 일, 시험, 학사 일정, 대출, 관심 행사가 여기에 표시돼요.',
  heavy: '바쁨',
  heavyWeeks_other: '{{weeks}}주차는 바빠요',
  noHeavyWeeks: '앞으로 바쁜 주가 없어요',
  weeksAhead: '이번 주부터',
  weeksPast: '이전',
  examCount_other: '시험 {{count}}개',
  taskCount_other: '할 일 {{count}}개',
  otherCount_other: '기타 일정 {{count}}개',
  reminder: {
    title: '학사 마감',
    hint: '마감 전날 20:00',
    lastDay: '내일이 마지막 날이에요',
  },
};
