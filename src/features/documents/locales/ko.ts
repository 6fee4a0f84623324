import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '증명서',
  certificate: {
    title: '재학증명서',
    purpose: '이번 학기 재학 사실 증명',
  },
  transcript: {
    title: '성적표',
    purpose: '전체 학기 성적(참고용)',
  },
  confirmation: {
    title: '수강신청 확인서',
    purpose: '이번 학기 수강 과목',
  },
  download: 'PDF 받기',
  view: '보기',
  update: '최신본 받기',
  saved: '{{time}} 저장',
  earlierTerm: '이전 학기 문서',
  offline: '저장한 문서는 열 수 있어요.',
  note: '학교에서 발급한 PDF예요. 로그아웃 전까지 이 휴대폰에서 오프라인으로 볼 수 있어요.',
};
