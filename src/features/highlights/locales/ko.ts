import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '주요 소식',
  options: '옵션 더 보기',
  notice: '공지',
  noDate: '날짜는 공지 참고',
  dismiss: '오늘에서 숨기기',
  dismissed: '소식을 숨겼어요',
};
