import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  field: '과목, 노트, 강의실, 소식…',
  scope: '휴대폰에 저장된 내용을 검색해 오프라인에서도 돼요.',
  recent: '최근 검색',
  recentCleared: '최근 검색을 지웠어요',
  resultCount_other: '{{count}}건',
  showMore: '더 보기',
  noMatch: '검색 결과가 없어요',
  noMatchHint: '짧은 단어나 중국어, 영어 이름으로 찾아보세요.',
  groups: {
    features: '기능',
    courses: '과목',
    tasks: '할 일',
    notes: '노트',
    teachers: '교수',
    rooms: '강의실',
    news: '소식',
    events: '행사',
    places: '장소',
  },
  features: {
    title: '전체 기능',
    field: '기능 검색',
    shortcuts: '내 바로가기',
    hint: '별표한 기능은 ‘오늘’의 바로가기가 돼요.',
    add: '{{name}} 즐겨찾기 추가',
    remove: '{{name}} 즐겨찾기 해제',
    categories: {
      classes: '수업',
      study: '학습',
      records: '학업',
      library: '도서관',
      places: '캠퍼스 주변',
      campusLife: '캠퍼스 생활',
      app: 'Nextbell',
    },
  },
};
