import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Nhà và thời gian đi',
  homeSet: 'Đã đặt vị trí nhà',
  homeUnset: 'Bạn sống ở đâu?',
  homeReason: 'Đặt khi bạn đang ở nhà để Nextbell tính giờ xuất phát. Vị trí chỉ lưu trên máy này.',
  useLocation: 'Dùng vị trí hiện tại',
  removeHome: 'Xóa vị trí nhà',
  homeRemoved: 'Đã xóa vị trí nhà',
  denied: 'Nextbell chưa có quyền vị trí. Bạn vẫn chọn được thời gian đi bên dưới.',
  enableLocation: 'Bật vị trí',
  unavailable: 'Không tìm được vị trí. Hãy thử lại hoặc chọn thời gian đi bên dưới.',
  travelTime: 'Thời gian đi từ nhà',
  travelHint: 'Chỉ ước tính theo khoảng cách. Nếu biết thường mất bao lâu, hãy tự chọn.',
  estimated: 'Khoảng {{duration}}',
  notSet: 'Chưa đặt',
  tooFar: 'Quá xa để ước tính',
};
