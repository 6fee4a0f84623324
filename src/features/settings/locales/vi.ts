import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Cài đặt',
  student: 'Sinh viên',
  profileUnavailable: 'Không đọc được hồ sơ của bạn từ trường.',
  display: 'Hiển thị',
  appearance: { title: 'Giao diện', light: 'Sáng', dark: 'Tối' },
  day: 'Hằng ngày',
  about: 'Giới thiệu',
  version: 'Nextbell {{version}}',
  personalization: 'Cá nhân hóa',
  security: 'Riêng tư và bảo mật',
  theme: {
    title: 'Màu, biểu tượng',
    color: 'Màu chủ đề',
    icon: 'Biểu tượng',
    iconRestart: 'Đổi biểu tượng sẽ đóng Nextbell. Hãy mở lại từ danh sách ứng dụng.',
    colors: { green: 'Lục', teal: 'Ngọc', blue: 'Lam', purple: 'Tím', pink: 'Hồng', orange: 'Cam' },
    icons: { Default: 'Cổ điển', Midnight: 'Nửa đêm', Violet: 'Tím', Sunset: 'Chiều tà' },
  },
  permissions: {
    title: 'Quyền',
    summary: 'Đã cấp {{grantedCount}}/{{totalCount}}',
    hint: 'Không quyền nào bắt buộc. Nextbell chỉ hỏi khi cần.',
    states: {
      granted: 'Đã cấp',
      limited: 'Hạn chế',
      denied: 'Đã chặn',
      undetermined: 'Tắt',
      unavailable: 'Không hỗ trợ',
    },
    notifications: { title: 'Thông báo', reason: 'Nhắc giờ học, hạn chót và nghỉ học' },
    location: { title: 'Vị trí', reason: 'Khoảng cách, lộ trình và nhắc khi đến thư viện' },
    camera: { title: 'Camera', reason: 'Ảnh trên lớp, mã vạch sách và mã QR' },
    photos: { title: 'Ảnh', reason: 'Nhập ảnh trên lớp và lưu hình' },
    calendar: { title: 'Lịch', reason: 'Xuất lịch học' },
  },
  privacy: {
    title: 'Riêng tư',
    summary: 'Dữ liệu luôn là của bạn',
    hint: 'Nextbell không có quảng cáo và không tự thu thập số liệu sử dụng.',
    phone: {
      title: 'Trên máy này',
      body: 'Mật khẩu, lịch học, điểm, ảnh và vị trí nhà. Đăng xuất sẽ xóa hết.',
    },
    cloud: {
      title: 'Trên đám mây',
      body: 'Việc cần làm, lịch thi, ghi chú, môn xếp thử, thứ tự thẻ, mục yêu thích và mục đã lưu nằm trên Google Firebase để đồng bộ thiết bị.',
    },
    server: {
      title: 'Chỉ đi qua',
      body: 'Dữ liệu trường và thư viện của bạn đi qua máy chủ Nextbell nhưng không bị lưu lại.',
    },
    google: {
      title: 'Công cụ Google',
      body: 'Bản đồ, dịch và quét mã dùng thư viện của Google, có thể gửi dữ liệu sử dụng cho Google.',
    },
    deletion: {
      action: 'Xóa dữ liệu đám mây',
      title: 'Xóa dữ liệu đám mây?',
      message:
        'Mọi thứ đã đồng bộ, gồm việc cần làm và ghi chú, sẽ bị xóa khỏi đám mây và mọi thiết bị. Không thể hoàn tác. Hồ sơ ở trường không bị ảnh hưởng.',
      confirm: 'Xóa vĩnh viễn',
      done: 'Đã xóa dữ liệu đám mây',
    },
  },
  licenses: {
    title: 'Giấy phép và nguồn',
    data: 'Dữ liệu',
    software: 'Phần mềm nguồn mở',
    openData: 'Giấy phép Dữ liệu Chính phủ Mở 1.0',
    sources: {
      school: 'Môn học, lịch và tin tức',
      transit: 'Xe đạp, xe buýt và MRT',
      weather: 'Thời tiết',
      air: 'Chất lượng không khí',
      closures: 'Báo nghỉ học',
      hygiene: 'Xếp hạng vệ sinh',
      map: 'Bản đồ trường',
    },
  },
  feedback: {
    title: 'Góp ý',
    field: 'Bạn gặp lỗi gì, hay cần thêm gì?',
    tooLong: 'Tối đa {{maxLength}} ký tự',
    preview: 'Toàn bộ nội dung sẽ gửi',
    note: 'Không kèm tên, mã sinh viên hay hồ sơ của bạn.',
    subject: 'Góp ý Nextbell',
    heading: 'Giúp cải thiện Nextbell',
    sendMail: 'Gửi qua email',
    share: 'Chia sẻ góp ý',
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất Nextbell?',
    message:
      'Mật khẩu và mọi thứ Nextbell lưu trên máy này sẽ bị xóa. Việc và ghi chú đã đồng bộ sẽ trở lại khi bạn đăng nhập lại.',
    localOnly: 'Chỉ có trên máy này',
    export: 'Xuất bản sao',
    confirm: 'Đăng xuất và xóa',
  },
};
