import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '학기 결산',
  term: '학기',
  empty: '아직 돌아볼 내용이 없어요',
  emptyHint: '학기 첫 수업 후에 시작돼요.',
  openTimetable: '시간표 열기',
  previous: '이전 카드',
  next: '다음 카드',
  position: '{{total}}장 중 {{number}}번째',
  shareCard: '이 카드 공유',
  shareAll: '모두 이미지로 공유',
  shareVideo: '동영상으로 공유',
  videoLength: '{{seconds}}초, 이 휴대폰에서 제작',
  preparing: '만드는 중… {{percent}}%',
  exportFailed: '만들지 못했어요. Nextbell을 열어 둔 채 다시 시도하세요.',
  includeGrades: '내 성적 포함',
  includeGradesHint: '공유받는 사람도 볼 수 있어요',
  noGrades: '이번 학기 최종 성적이 아직 없어요',
  basis: '수업 시간은 시간표 기준이며 휴일과 휴강은 제외돼요.',
  cover: {
    finished: '나의 한 학기',
    ongoing: '지금까지의 학기',
  },
  classHours: {
    heading: '수업 시간',
    caption_other: '수업 {{count}}회. 빛줄기 하나가 하루예요.',
  },
  busiestDay: {
    heading: '가장 바빴던 날',
  },
  topCourse: {
    heading: '가장 오래 들은 과목',
  },
  classTime: '수업 총 {{duration}}',
  streak: {
    heading: '최장 연속 공부',
    figure_other: '{{count}}일',
    caption: '총 {{duration}} 집중',
  },
  tasks: {
    heading: '완료한 할 일',
    caption: '전체 {{total}}개 중',
  },
  books: {
    heading: '빌린 책',
    caption: '집에 가져가 읽은 책',
  },
  grades: {
    average: '학기 평균',
    best: '최고 점수',
    caption: '가장 잘한 과목',
  },
  summary: {
    heading: '한눈에 보는 학기',
  },
};
