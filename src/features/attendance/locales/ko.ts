import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '출결',
  view: {
    courses: '과목',
    records: '기록',
    allTerms: '전체 학기',
  },
  absences: '결석',
  absencesLeft_other: '결석 여유 {{count}}개 교시',
  overLimit_other: '결석 {{count}}개 교시 초과',
  left: '{{periods}}개 교시 남음',
  over: '{{periods}}개 교시 초과',
  unit: {
    left: '남음',
    over: '초과',
  },
  used: '한도 {{limit}}개 교시 중 {{used}}개 결석',
  ofLimit: '한도 {{limit}}',
  nearLimit: '한도 임박',
  talkToTeacher: '교수님과 상담하세요',
  allClear: '여유 있음',
  noLimit: '한도 없음',
  byCourse: '남은 결석 한도',
  ambiguous: '{{periods}}개 교시는 시간이 겹치는 과목의 것일 수 있어요',
  unmatched_other: '시간표와 맞지 않는 결석이 {{count}}건 있어요',
  method:
    '교시 단위로 계산해요. 한도는 학점 × {{weeks}}주 ÷ 3이며, 0학점 과목은 주당 교시 수를 써요. 지각과 인정 결석은 제외돼요. 교수님 기준이 더 엄격할 수 있어요.',
  periods_other: '{{periods}}교시',
  kind: {
    absent: '결석',
    late: '지각',
    leave: '인정 결석',
  },
  periodsOfKind: {
    absent: '결석 교시',
    late: '지각 교시',
    leave: '인정 결석 교시',
  },
  noClass: '시간표에 없음',
  leaveRequested: '결석계 제출',
  skippedRows_other: '학교 페이지의 {{count}}개 행을 읽지 못했어요',
  nothingOnRecord: '기록 없음',
  noCourses: {
    title: '표시할 한도가 없어요',
    message: '이번 학기 일정과 수업이 정해지면 표시돼요.',
  },
  clean: {
    title: '개근',
    message: '이번 학기에는 결석, 지각, 인정 결석 기록이 없어요.',
  },
  military: '병역',
  conduct: {
    title: '상벌',
    commendation: '표창',
    minorMerit: '소공',
    majorMerit: '대공',
    reprimand: '경고',
    minorDemerit: '경징계',
    majorDemerit: '중징계',
  },
};
