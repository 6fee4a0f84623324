import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  tagline: 'Chưa cần hỏi, đã biết tiết tới.',
  studentId: 'Mã sinh viên',
  password: 'Mật khẩu',
  libraryPassword: 'Mật khẩu thư viện (tùy chọn)',
  showPassword: 'Hiện mật khẩu',
  hidePassword: 'Ẩn mật khẩu',
  signIn: 'Đăng nhập',
  rejected: 'Mật khẩu đã lưu không còn đúng. Dữ liệu của bạn vẫn còn nguyên.',
  unofficial: 'Ứng dụng không chính thức do sinh viên làm, không được trường bảo trợ.',
  passwordUse: {
    title: 'Mật khẩu được dùng ra sao',
    phone: {
      title: 'Chỉ lưu trên máy này',
      body: 'Mật khẩu nằm trong kho khóa bảo mật của máy, không được đồng bộ hay sao lưu.',
    },
    server: {
      title: 'Chuyển đến trường',
      body: 'Khi đăng nhập, mật khẩu được mã hóa và gửi đến máy chủ Nextbell, rồi chuyển cho hệ thống trường. Việc này lặp lại khi phiên của trường hết hạn. Máy chủ không lưu hay ghi lại mật khẩu.',
    },
    lockout: {
      title: 'Không thử lại khi bị từ chối',
      body: 'Nếu trường từ chối, Nextbell sẽ xóa mật khẩu và hỏi lại bạn để tài khoản không bị khóa.',
    },
    signOut: {
      title: 'Xóa khi đăng xuất',
      body: 'Đăng xuất sẽ xóa mật khẩu và mọi dữ liệu của bạn khỏi máy này.',
    },
  },
};
