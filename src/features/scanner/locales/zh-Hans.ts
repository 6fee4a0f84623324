import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  deniedTitle: '相机权限未开启',
  deniedMessage: '请到“设置”允许使用相机来扫描条码，画面不会被保存。',
  unavailableTitle: '无法使用相机',
  unavailableMessage: '可能有其他 App 正在使用相机，或这台设备没有相机。',
};
