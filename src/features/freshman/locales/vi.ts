import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Tân sinh viên',
  welcome: 'Chào mừng {{name}}',
  remaining_other: 'Còn {{count}} bước nữa là xong',
  allDone: 'Bạn đã sẵn sàng',
  checklist: 'Cần làm',
  checklistNote: 'Đây là gợi ý của Nextbell. Hãy làm theo cả hướng dẫn của trường.',
  step: {
    fees: 'Đóng học phí',
    mail: 'Thử email của trường',
    timetable: 'Xem lịch học',
    rooms: 'Tìm phòng học',
    wifi: 'Kết nối Wi-Fi trường',
    reminders: 'Bật nhắc giờ học',
  },
  sendTestMail: 'Gửi email cho chính bạn',
  dates: {
    title: 'Mốc quan trọng',
    orientation: 'Định hướng',
    classesStart: 'Bắt đầu học',
    midterms: 'Thi giữa kỳ',
    inDays_other: 'Còn {{count}} ngày',
  },
  guides: 'Tuần đầu tiên',
  guide: {
    rooms: {
      title: 'Cách đọc số phòng',
      body: 'G313 là tòa G, tầng 3. Chữ thứ hai là B, như CB105, nghĩa là tầng hầm.',
    },
    campuses: {
      title: 'Hai cơ sở',
      body: 'Bo’ai và Tianmu cách nhau 9 km, đều có tòa A, B và C. Hãy xem đúng cơ sở trước khi đi.',
    },
    courses: {
      title: 'Chọn môn học',
      body: 'Có hai đợt đăng ký, sau đó là thêm, hủy môn bằng đơn. Hãy xếp thử vào lịch trước để tránh trùng.',
    },
    term: {
      title: 'Lịch trình học kỳ',
      body: 'Thi cuối kỳ vào tuần 16, sau đó là hai tuần học linh hoạt. Giảng viên có thể dời lịch thi.',
    },
    support: {
      title: 'Khi cần tâm sự',
      body: 'Trung tâm tư vấn miễn phí ở cả hai cơ sở. Hãy gọi để đặt hẹn.',
    },
  },
  closed: 'Cho tân sinh viên',
  closedHint: 'Mục này mở cho sinh viên năm nhất trong những tuần đầu.',
  exploreCampus: 'Khám phá trường',
};
