import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '社团',
  tab: {
    clubs: '社团',
    exchange: '交换',
    chat: '聊天群组',
  },
  search: '搜索社团',
  empty: '想找社团吗？',
  emptyHint: '“下一堂”没有学校的社团名单，可以向学生会询问。',
  association: '学生会网站',
  noExchange: '目前没有交换公告',
  noExchangeHint: '申请流程与文件请见“表单与问答”。',
  chat: {
    warning: '群组与学校及“下一堂”无关',
    warningHint: '请勿在群组中提供密码或身份证号。',
    unofficial: '非官方',
    empty: '把群组收在这里',
    emptyHint: '加入班级、宿舍或社团的邀请链接，只有你看得到。',
    add: '添加群组',
    name: '群组名称',
    link: '邀请链接',
    invalidLink: '请粘贴以 https:// 开头的网址',
  },
};
