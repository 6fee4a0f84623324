import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '翻譯',
  enable: '翻譯學校內容',
  enableHint: '公告、活動、教學綱要等。最多需下載約 60 MB。',
  chineseActive: 'App 語言不是中文時才能使用',
  privacy: 'Google 翻譯在這支手機上執行，文字不會外傳。翻譯可能有誤，日期請以原文為準。',
  download: '下載語言套件',
  downloading: '下載中… {{percent}}%',
  downloadFailed: '下載失敗，請檢查網路連線。',
  ready: '已就緒，離線也能用',
  remove: '移除語言套件',
  translated: '由 Google 翻譯',
  original: '原文',
  showOriginal: '顯示原文',
  showTranslation: '顯示翻譯',
};
