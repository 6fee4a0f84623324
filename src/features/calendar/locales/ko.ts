import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '학사 일정',
  view: '보기',
  mode: {
    month: '월',
    list: '목록',
  },
  weekOf: '{{weekCount}}주 중 {{week}}주차',
  startsIn_other: '개강까지 {{count}}일',
  progress: '학기 진행률',
  nextHoliday: '다음 휴일',
  daysLeft: '남은 날',
  weekColumn: '주',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  nothingListed: '일정이 없어요',
  showEarlier: '지난 일정 보기',
  staffCount_other: '교직원 일정 {{count}}개',
  search: '학사 일정 검색',
  noMatches: '일치하는 일정이 없어요',
  noMatchesMessage: '‘휴일’이나 ‘기말고사’로 검색해 보세요.',
  showingBundled: 'Nextbell에 내장된 주요 일정이에요.',
  termsUnread: '{{terms}} 학사 일정을 읽지 못해 빠진 날짜가 있을 수 있어요',
  openSource: '학교 학사 일정 열기',
  milestones: {
    classesStart: '개강',
    midterms: '중간고사',
    finals: '기말고사',
    flexibleWeeks: '탄력 수업 주간',
    vacationStart: '방학 시작',
  },
  kinds: {
    closure: '휴강',
    holiday: '휴일',
    exam: '시험',
    term: '학기',
    deadline: '마감',
    other: '학사',
    staff: '교직원',
  },
};
