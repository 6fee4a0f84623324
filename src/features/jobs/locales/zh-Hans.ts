import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '兼职招聘',
  detailTitle: '职位',
  search: '搜索职位或单位',
  openCount_other: '{{count}} 个职位',
  fitFilter: '不与课程冲突',
  fittingCount_other: '{{count}} 个不影响上课',
  kindLabel: '职位类型',
  kind: {
    partTime: '兼职',
    internship: '实习',
    fullTime: '全职',
  },
  fit: {
    fits: '不影响上课',
    flexible: '时间弹性',
    clashes: '与课程冲突',
  },
  free: '这时段没课',
  pay: '待遇',
  hours: '工作时间',
  deadline: '申请截止',
  applyBy: '{{date}}截止',
  closed: '已截止',
  keywordExample: '例如：實習、Python',
  empty: '目前找不到职位',
  emptyHint: '点击铃铛，有想找的职位时就通知你。',
  reminder: {
    title: '收藏的职位',
    description: '截止前三天与前一天',
  },
  alert: {
    title: '职位关键词',
    description: '有符合的新职位时',
  },
};
