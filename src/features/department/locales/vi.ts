import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Khoa',
  call: 'Gọi',
  email: 'Email',
  website: 'Website',
  schoolWebsite: 'Website trường',
  news: 'Tin của khoa',
  noNews: 'Không có thông báo',
  faculty: 'Giảng viên',
  myTeachers: 'Thầy cô của tôi',
  otherTeachers: 'Thầy cô khác của tôi',
  portal: 'Cổng thông tin khoa',
  tool: { rooms: 'Đặt phòng', lockers: 'Tủ đồ', repairs: 'Báo hỏng' },
  advisor: {
    title: 'Cố vấn của tôi',
    choose: 'Chọn cố vấn học tập',
    change: 'Đổi',
    reset: 'Không chọn',
  },
  teacher: {
    title: 'Giảng viên',
    choose: 'Chọn giảng viên',
    office: 'Văn phòng',
    officeHours: 'Giờ tiếp SV',
    syllabusHours: 'Giờ tiếp SV, theo đề cương',
    timetable: 'Xem lịch dạy',
    courses: 'Dạy bạn môn',
    noContact: 'Chưa có thông tin liên hệ',
    noContactHint: 'Hãy xem đề cương hoặc hỏi văn phòng khoa.',
  },
};
