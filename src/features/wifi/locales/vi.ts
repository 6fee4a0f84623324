import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: 'Mạng',
  username: 'Tài khoản',
  serverCheck: 'Kiểm tra chứng chỉ của {{server}} trước khi gửi mật khẩu',
  setUp: 'Cài Wi-Fi',
  otherPassword: 'Dùng mật khẩu khác',
  password: 'Mật khẩu Wi-Fi',
  passwordUse: 'Chỉ được đưa vào cài đặt Wi-Fi của máy.',
  result: {
    saved: { title: 'Đã lưu mạng', message: 'Máy sẽ tự kết nối khi có sóng.' },
    cancelled: { title: 'Chưa lưu gì', message: 'Hãy thử lại và đồng ý khi máy hỏi.' },
    unsupported: { title: 'Cần Android 11 trở lên', message: 'Làm theo hướng dẫn bên dưới.' },
    failed: { title: 'Không lưu được mạng', message: 'Thử lại hoặc làm theo hướng dẫn bên dưới.' },
  },
  noNetwork: {
    title: 'Kết nối theo hướng dẫn',
    message: 'Cài một chạm cần chứng chỉ mạng của trường, mà Nextbell chưa có.',
  },
  guides: 'Hướng dẫn',
  guide: {
    campus: { title: 'Mạng trường', summary: 'Thiết lập trong cài đặt của máy' },
    eduroam: { title: 'eduroam', summary: 'Ở các đại học trên thế giới' },
    tanet: { title: 'TANetRoaming', summary: 'Ở các trường khác tại Đài Loan' },
    public: { title: 'Wi-Fi công cộng', summary: 'Ở nhà ga, thư viện, quán cà phê' },
  },
  step: {
    askSchool: 'Hỏi trường tên mạng và tên máy chủ.',
    askRoaming: 'Hỏi trường tài khoản có chuyển vùng được không, và tên miền là gì.',
    chooseCampus: 'Chọn mạng đó trong cài đặt Wi-Fi của máy.',
    chooseEduroam: 'Chọn eduroam trong cài đặt Wi-Fi của máy.',
    chooseTanet: 'Chọn TANetRoaming trong cài đặt Wi-Fi của máy.',
    choosePublic: 'Xem tên mạng trên bảng hoặc hỏi nhân viên rồi kết nối.',
    enterAccount: 'Nhập tài khoản và mật khẩu trường.',
    enterRoamingAccount: 'Nhập tài khoản dạng mã sinh viên@tên miền và mật khẩu.',
    certificateIos: 'Chỉ chạm Tin cậy nếu chứng chỉ khớp với bản trường công bố.',
    certificateAndroid: 'Chọn chứng chỉ CA trường chỉ định và nhập tên máy chủ vào ô miền.',
    openPortal: 'Đợi trang đăng nhập, hoặc mở một trang web bất kỳ để gọi ra.',
    keepPassword: 'Đồng ý điều khoản. Đừng nhập mật khẩu trường ở đây.',
  },
  warning: {
    certificate: {
      title: 'Đừng bỏ qua kiểm tra chứng chỉ',
      message: 'Mạng giả trùng tên có thể lấy cắp mật khẩu của bạn.',
    },
    openNetwork: {
      title: 'Mạng này không được mã hóa',
      message: 'Chỉ nhập mật khẩu ở trang bắt đầu bằng https.',
    },
  },
};
