import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  deniedTitle: 'カメラへのアクセスがオフです',
  deniedMessage: 'スキャンするには設定でカメラを許可してください。画像は保存されません。',
  unavailableTitle: 'カメラを使用できません',
  unavailableMessage: '別のアプリが使用中か、カメラがない端末です。',
};
