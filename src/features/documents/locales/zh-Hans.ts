import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '证明文件',
  certificate: {
    title: '在学证明',
    purpose: '证明本学期在学',
  },
  transcript: {
    title: '历年成绩单',
    purpose: '所有学期成绩，仅供参考',
  },
  confirmation: {
    title: '选课确认单',
    purpose: '本学期修读的课程',
  },
  download: '获取 PDF',
  view: '查看',
  update: '重新获取',
  saved: '{{time}} 已保存',
  earlierTerm: '先前学期的版本',
  offline: '已保存的文件仍可打开。',
  note: '这些是学校生成的 PDF，会留在这部手机供离线使用，退出登录时删除。',
};
