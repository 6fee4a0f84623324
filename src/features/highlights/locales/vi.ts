import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Đáng chú ý',
  options: 'Tùy chọn khác',
  notice: 'Thông báo',
  noDate: 'Xem ngày trong thông báo',
  dismiss: 'Ẩn khỏi Hôm nay',
  dismissed: 'Đã ẩn mục này',
};
