import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Giấy tờ',
  certificate: { title: 'Giấy xác nhận sinh viên', purpose: 'Chứng nhận bạn đang học kỳ này' },
  transcript: { title: 'Bảng điểm', purpose: 'Toàn bộ điểm tổng kết, để tham khảo' },
  confirmation: { title: 'Phiếu đăng ký môn học', purpose: 'Các môn bạn học kỳ này' },
  download: 'Tải PDF',
  view: 'Xem',
  update: 'Tải bản mới nhất',
  saved: 'Đã lưu {{time}}',
  earlierTerm: 'Của học kỳ trước',
  offline: 'Vẫn mở được giấy tờ đã lưu.',
  note: 'Đây là PDF do trường cấp, được lưu trên máy để xem ngoại tuyến đến khi bạn đăng xuất.',
};
