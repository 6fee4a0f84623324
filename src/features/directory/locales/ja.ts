import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '電話帳',
  search: '窓口や内線を検索',
  switchboard: '{{campus}} 代表',
  extension: '内線{{extension}}',
  call: '{{name}}に電話',
  mail: '{{name}}にメール',
  dialHint: '内線まで自動でつなぎます',
  noApp: '{{target}}を開けるアプリがありません',
  noMatch: '窓口が見つかりません',
  noMatchHint: '代表番号から取り次いでもらえます。',
  emergency: {
    title: '緊急連絡',
    summary: '救急・警察・相談窓口',
    alwaysOpen: '24時間',
    address: '現在地を伝えてください',
    campus: '学内',
    safetyCenter: '学内安全センター',
    safetyCenterHint: 'サイトを開く',
    support: '相談窓口',
  },
};
