import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  pins: {
    title: '고정됨',
    edit: '고정 편집',
    hint: '기능을 길게 눌러 사이드바로 끌어도 돼요.',
  },
  shortcuts: '키보드 단축키',
  menus: {
    actions: '동작',
    go: '이동',
    refresh: '새로고침',
  },
  tasks: {
    calendar: '앞으로 몇 주',
    hint: '할 일을 길게 눌러 날짜로 끌면 마감일이 바뀌어요.',
    move: '‘{{title}}’ 다른 날로 이동',
    moveTitle: '다른 날로 이동',
    moved: '새 마감일: {{date}}',
  },
  trialHint: '과목을 길게 눌러 여기로 끌거나 + 버튼을 누르세요.',
};
