import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = { noApp: '這部裝置沒有可以開啟 {{target}} 的 App' };
