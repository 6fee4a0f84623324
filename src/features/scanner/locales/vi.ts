import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  deniedTitle: 'Quyền camera đang tắt',
  deniedMessage: 'Cho phép camera trong Cài đặt để quét mã. Không lưu ảnh nào.',
  unavailableTitle: 'Không dùng được camera',
  unavailableMessage: 'Có thể ứng dụng khác đang dùng, hoặc máy không có camera.',
};
