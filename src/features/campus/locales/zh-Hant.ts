import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = { title: '校園', getAround: '交通與天氣' };
