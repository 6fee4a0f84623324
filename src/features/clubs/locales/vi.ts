import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Câu lạc bộ',
  tab: { clubs: 'CLB', exchange: 'Trao đổi', chat: 'Nhóm chat' },
  search: 'Tìm câu lạc bộ',
  empty: 'Đang tìm câu lạc bộ?',
  emptyHint: 'Nextbell không có danh sách câu lạc bộ của trường. Bạn có thể hỏi hội sinh viên.',
  association: 'Hội sinh viên',
  noExchange: 'Chưa có tin trao đổi',
  noExchangeHint: 'Xem thủ tục và hồ sơ ở mục Biểu mẫu, hỏi đáp.',
  chat: {
    warning: 'Không do trường hay Nextbell quản lý',
    warningHint: 'Đừng gửi mật khẩu hay số giấy tờ vào nhóm.',
    unofficial: 'Nhóm tự lập',
    empty: 'Lưu các nhóm ở đây',
    emptyHint: 'Thêm liên kết mời của lớp, ký túc xá hay CLB. Chỉ mình bạn thấy.',
    add: 'Thêm nhóm',
    name: 'Tên nhóm',
    link: 'Liên kết mời',
    invalidLink: 'Dán liên kết bắt đầu bằng https://',
  },
};
