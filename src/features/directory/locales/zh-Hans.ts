import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '通讯录',
  search: '搜索单位或分机',
  switchboard: '{{campus}}总机',
  extension: '分机 {{extension}}',
  call: '拨打给{{name}}',
  mail: '发邮件给{{name}}',
  dialHint: '会自动转接分机',
  noApp: '这台设备没有可以打开 {{target}} 的 App',
  noMatch: '找不到这个单位',
  noMatchHint: '可以请总机为你转接。',
  emergency: {
    title: '紧急电话',
    summary: '救护车、报警与求助专线',
    alwaysOpen: '24 小时',
    address: '告知你的位置',
    campus: '校内',
    safetyCenter: '校安中心',
    safetyCenterHint: '打开网站',
    support: '求助专线',
  },
};
