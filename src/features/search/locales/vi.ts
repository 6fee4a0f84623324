import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  field: 'Môn, ghi chú, phòng, tin…',
  scope: 'Tìm trong dữ liệu đã lưu trên máy nên không cần mạng.',
  recent: 'Tìm gần đây',
  recentCleared: 'Đã xóa lịch sử tìm kiếm',
  resultCount_other: '{{count}} kết quả',
  showMore: 'Xem thêm',
  noMatch: 'Không tìm thấy',
  noMatchHint: 'Thử từ ngắn hơn, hoặc tên tiếng Trung hay tiếng Anh.',
  groups: {
    features: 'Tính năng',
    courses: 'Môn học',
    tasks: 'Cần làm',
    notes: 'Ghi chú',
    teachers: 'Giảng viên',
    rooms: 'Phòng',
    news: 'Tin tức',
    events: 'Sự kiện',
    places: 'Địa điểm',
  },
  features: {
    title: 'Mọi tính năng',
    field: 'Tìm tính năng',
    shortcuts: 'Lối tắt của bạn',
    hint: 'Gắn sao tính năng để làm lối tắt ở Hôm nay.',
    add: 'Thêm {{name}} vào yêu thích',
    remove: 'Bỏ {{name}} khỏi yêu thích',
    categories: {
      classes: 'Lớp học',
      study: 'Học tập',
      records: 'Học vụ',
      library: 'Thư viện',
      places: 'Quanh trường',
      campusLife: 'Đời sống',
      app: 'Nextbell',
    },
  },
};
