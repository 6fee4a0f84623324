import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '과목',
  tabs: {
    info: '정보',
    syllabus: '계획서',
    folder: '폴더',
    tasks: '할 일',
  },
  nextClass: '다음 수업',
  listedRoom: '학교 등록 강의실: {{room}}',
  estimate: '예상 점수',
  notices: '관련 공지',
  choose: '과목 선택',
  notFound: '시간표에 없는 과목이에요',
  syllabus: {
    objectives: '수업 목표',
    grading: '평가 방법',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: '중간고사',
      final: '기말고사',
      homework: '과제',
      quizzes: '퀴즈',
      attendance: '출석',
      coursework: '평소 점수',
    },
    weeklyPlan: '주차별 계획',
    thisWeek: '이번 주',
    officeHours: '면담 시간: {{hours}}',
    unpublished: '강의계획서가 아직 없어요',
    unpublishedMessage: '교수님이 아직 올리지 않았어요. 아래로 당겨 다시 확인하세요.',
    textbooks: {
      title: '교재',
      count_other: '{{count}}권',
      required: '주교재',
      furtherReading: '참고 도서',
      syllabusesRead: '강의계획서 {{totalCount}}개 중 {{readCount}}개 확인',
      byCourse: '과목별',
      none: '등록된 교재 없음',
    },
  },
};
