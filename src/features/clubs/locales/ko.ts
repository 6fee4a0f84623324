import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '동아리',
  tab: {
    clubs: '동아리',
    exchange: '교환학생',
    chat: '채팅방',
  },
  search: '동아리 검색',
  empty: '동아리를 찾고 있나요?',
  emptyHint: 'Nextbell에는 학교 동아리 목록이 없어요. 학생회에 문의해 보세요.',
  association: '학생회',
  noExchange: '교환학생 공지가 없어요',
  noExchangeHint: '절차와 서류는 ‘서식·FAQ’에 있어요.',
  chat: {
    warning: '학교나 Nextbell이 운영하지 않아요',
    warningHint: '채팅방에서 비밀번호나 신분증 번호를 공유하지 마세요.',
    unofficial: '비공식',
    empty: '채팅방을 여기에 모아 두세요',
    emptyHint: '학과, 기숙사, 동아리 초대 링크를 추가하세요. 나만 볼 수 있어요.',
    add: '채팅방 추가',
    name: '채팅방 이름',
    link: '초대 링크',
    invalidLink: 'https://로 시작하는 링크를 붙여 넣으세요',
  },
};
