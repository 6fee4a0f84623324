import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '通訊錄',
  search: '搜尋單位或分機',
  switchboard: '{{campus}}總機',
  extension: '分機 {{extension}}',
  call: '撥打給{{name}}',
  mail: '寄信給{{name}}',
  dialHint: '會自動轉接分機',
  noApp: '這部裝置沒有可以開啟 {{target}} 的 App',
  noMatch: '找不到這個單位',
  noMatchHint: '可以請總機為你轉接。',
  emergency: {
    title: '緊急電話',
    summary: '救護車、報警與求助專線',
    alwaysOpen: '24 小時',
    address: '告知你的位置',
    campus: '校內',
    safetyCenter: '校安中心',
    safetyCenterHint: '開啟網站',
    support: '求助專線',
  },
};
