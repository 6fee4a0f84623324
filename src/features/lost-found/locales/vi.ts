import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Đồ thất lạc',
  search: 'Tìm đồ nhặt được',
  prompt: 'Bạn mất đồ?',
  watchHint: 'Nhận thông báo khi có món đồ khớp được đăng.',
  watch: 'Theo dõi',
  watchList: 'Đồ theo dõi',
  editWatchList: 'Sửa đồ theo dõi',
  keywordExample: 'VD: 傘, AirPods',
  match: 'Khớp',
  matchCount_other: '{{count}} món có thể khớp',
  noMatch: 'Chưa có đồ khớp',
  description: 'Mô tả',
  foundLocation: 'Nơi nhặt',
  foundDate: 'Ngày nhặt',
  claimLocation: 'Nhận tại',
  readNotice: 'Đọc thông báo',
  empty: 'Chưa đăng món đồ nào',
  emptyHint: 'Không phải món nào cũng được đăng. Hãy hỏi văn phòng gần nơi bạn làm mất.',
  findOffice: 'Tìm văn phòng',
  alertDescription: 'Khi đồ nhặt được khớp với đồ bạn theo dõi',
};
