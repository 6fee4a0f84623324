import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Dịch',
  enable: 'Dịch nội dung của trường',
  enableHint: 'Tin tức, sự kiện, đề cương, v.v. Tải tối đa khoảng 60 MB.',
  chineseActive: 'Dùng được khi ứng dụng không ở tiếng Trung',
  privacy:
    'Google Dịch chạy ngay trên máy nên văn bản không bị gửi đi. Bản dịch có thể sai: hãy xem ngày trong bản gốc.',
  download: 'Tải gói ngôn ngữ',
  downloading: 'Đang tải… {{percent}}%',
  downloadFailed: 'Không tải được. Hãy kiểm tra mạng.',
  ready: 'Sẵn sàng, không cần mạng',
  remove: 'Xóa gói ngôn ngữ',
  translated: 'Do Google dịch',
  original: 'Bản gốc',
  showOriginal: 'Xem bản gốc',
  showTranslation: 'Xem bản dịch',
};
