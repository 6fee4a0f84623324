import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Danh bạ',
  search: 'Tìm phòng ban, số máy lẻ',
  switchboard: 'Tổng đài {{campus}}',
  extension: 'Máy lẻ {{extension}}',
  call: 'Gọi {{name}}',
  mail: 'Gửi email cho {{name}}',
  dialHint: 'Tự bấm số máy lẻ cho bạn',
  noApp: 'Máy không có ứng dụng để mở {{target}}',
  noMatch: 'Không thấy phòng ban',
  noMatchHint: 'Tổng đài có thể nối máy cho bạn.',
  emergency: {
    title: 'Khẩn cấp',
    summary: 'Cấp cứu, cảnh sát, đường dây nóng',
    alwaysOpen: '24/24',
    address: 'Báo vị trí của bạn',
    campus: 'Trong trường',
    safetyCenter: 'Trung tâm an ninh trường',
    safetyCenterHint: 'Mở website',
    support: 'Đường dây nóng',
  },
};
