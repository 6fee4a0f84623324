import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '翻译',
  enable: '翻译学校内容',
  enableHint: '公告、活动、教学大纲等。最多需下载约 60 MB。',
  chineseActive: 'App 语言不是中文时才能使用',
  privacy: 'Google 翻译在这部手机上运行，文字不会外传。翻译可能有误，日期请以原文为准。',
  download: '下载语言包',
  downloading: '下载中… {{percent}}%',
  downloadFailed: '下载失败，请检查网络连接。',
  ready: '已就绪，离线也能用',
  remove: '移除语言包',
  translated: '由 Google 翻译',
  original: '原文',
  showOriginal: '显示原文',
  showTranslation: '显示翻译',
};
