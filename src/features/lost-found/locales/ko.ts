import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '분실물',
  search: '습득물 검색',
  prompt: '잃어버린 게 있나요?',
  watchHint: '맞는 물건이 올라오면 알려 드려요.',
  watch: '알림 받기',
  watchList: '찾는 물건',
  editWatchList: '찾는 물건 편집',
  keywordExample: '예: 傘, AirPods',
  match: '일치',
  matchCount_other: '비슷한 물건 {{count}}개',
  noMatch: '아직 일치 항목 없음',
  description: '특징',
  foundLocation: '습득 장소',
  foundDate: '습득일',
  claimLocation: '수령 장소',
  readNotice: '공지 보기',
  empty: '등록된 습득물이 없어요',
  emptyHint: '모든 습득물이 올라오지는 않아요. 잃어버린 곳 근처 부서에 문의하세요.',
  findOffice: '부서 찾기',
  alertDescription: '찾는 물건과 맞는 습득물이 있을 때',
};
