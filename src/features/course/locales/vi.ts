import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Môn học',
  tabs: { info: 'Chi tiết', syllabus: 'Đề cương', folder: 'Thư mục', tasks: 'Việc' },
  nextClass: 'Buổi tới',
  listedRoom: 'Trường ghi là {{room}}',
  estimate: 'Ước tính',
  notices: 'Thông báo liên quan',
  choose: 'Chọn môn học',
  notFound: 'Môn này không có trong lịch học',
  syllabus: {
    objectives: 'Mục tiêu',
    grading: 'Đánh giá',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: 'Giữa kỳ',
      final: 'Cuối kỳ',
      homework: 'Bài tập',
      quizzes: 'Kiểm tra',
      attendance: 'Chuyên cần',
      coursework: 'Quá trình',
    },
    weeklyPlan: 'Kế hoạch tuần',
    thisWeek: 'Tuần này',
    officeHours: 'Giờ tiếp SV: {{hours}}',
    unpublished: 'Chưa có đề cương',
    unpublishedMessage: 'Giảng viên chưa đăng. Kéo xuống để kiểm tra lại.',
    textbooks: {
      title: 'Giáo trình',
      count_other: '{{count}} cuốn',
      required: 'Sách bắt buộc',
      furtherReading: 'Sách tham khảo',
      syllabusesRead: 'Đã đọc {{readCount}}/{{totalCount}} đề cương',
      byCourse: 'Theo môn',
      none: 'Không ghi sách nào',
    },
  },
};
