import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '시험',
  myExams: '내 시험',
  add: '시험 추가',
  new: '새 시험',
  edit: '시험 편집',
  next: '다음 시험',
  scope: '범위: {{summary}}',
  upcoming: '예정',
  past: '지난 시험',
  removed: '삭제됨',
  origin: {
    expected: '예상',
    syllabus: '계획서 기준',
  },
  kind: {
    midterm: '중간고사',
    final: '기말고사',
    other: '시험',
  },
  named: {
    midterm: '{{course}} 중간고사',
    final: '{{course}} 기말고사',
  },
  dayUnit_other: '일',
  now: '진행 중',
  thisWeek: '이번 주',
  dayUnknown: '{{range}}, 교수님께 확인',
  explanation:
    '시험 주간만 공개되어 Nextbell은 평소 수업 시간을 보여 줘요. 교수님이 확정하면 수정하세요.',
  noExam: '시험 없음',
  remove: '시험 삭제',
  removedToast: '시험을 삭제했어요',
  restore: '{{title}} 복원',
  reset: '수정 되돌리기',
  resetToast: '예상 일정으로 되돌렸어요',
  empty: {
    title: '예정된 시험이 없어요',
    message: '퀴즈나 시험을 추가하면 카운트다운과 알림을 받아요.',
  },
  form: {
    title: '제목',
    titleExample: '퀴즈 2',
    date: '날짜',
    starts: '시작',
    ends: '종료',
    room: '강의실',
    endBeforeStart: '종료는 시작 이후여야 해요',
  },
  reminders: {
    evening: '전날 밤',
    eveningHint: '20:00에 시간과 강의실 안내',
    start: '시작 전',
    startHint: '1시간 전',
    startsAt: '{{time}} 시작',
  },
};
