import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Việc làm',
  detailTitle: 'Việc làm',
  search: 'Tìm việc, nhà tuyển dụng',
  openCount_other: '{{count}} vị trí',
  fitFilter: 'Hợp giờ rảnh của tôi',
  fittingCount_other: '{{count}} vị trí hợp lịch học',
  kindLabel: 'Loại việc',
  kind: { partTime: 'Làm thêm', internship: 'Thực tập', fullTime: 'Chính thức' },
  fit: { fits: 'Hợp lịch học', flexible: 'Giờ linh hoạt', clashes: 'Trùng giờ học' },
  free: 'Bạn rảnh',
  pay: 'Lương',
  hours: 'Giờ làm',
  deadline: 'Hạn nộp hồ sơ',
  applyBy: 'Hạn nộp {{date}}',
  closed: 'Đã đóng',
  keywordExample: 'VD: 實習, Python',
  empty: 'Chưa có vị trí nào',
  emptyHint: 'Chạm vào chuông để được báo khi có việc phù hợp.',
  reminder: { title: 'Việc làm đã lưu', description: 'Ba ngày và một ngày trước hạn' },
  alert: { title: 'Từ khóa việc làm', description: 'Khi có việc mới phù hợp' },
};
