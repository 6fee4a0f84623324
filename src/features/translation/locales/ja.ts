import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '翻訳',
  enable: '大学の情報を翻訳',
  enableHint: 'ニュース、イベント、シラバスなど。最大約60MBをダウンロードします。',
  chineseActive: 'アプリが中国語以外のときに使えます',
  privacy:
    'Google翻訳は端末内で動作し、文章は外部に送られません。誤訳もあるため、日付は原文で確認してください。',
  download: '言語パックをダウンロード',
  downloading: 'ダウンロード中… {{percent}}%',
  downloadFailed: 'ダウンロードに失敗しました。通信状況を確認してください。',
  ready: 'オフラインでも使えます',
  remove: '言語パックを削除',
  translated: 'Googleによる翻訳',
  original: '原文',
  showOriginal: '原文を表示',
  showTranslation: '翻訳を表示',
};
