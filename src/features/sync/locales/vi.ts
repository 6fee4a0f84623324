import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Đồng bộ',
  lastSynced: 'Đồng bộ lúc {{time}}',
  never: 'Chưa đồng bộ',
  nothingWaiting: 'Không có gì đang chờ',
  waiting_other: '{{count}} thay đổi chờ đồng bộ',
  refused_other: 'Không đồng bộ được {{count}} thay đổi',
  refusedHint: 'Mọi thứ vẫn được lưu trên máy này.',
  offlineHint: 'Thay đổi được lưu ở đây và đồng bộ sau.',
  scope:
    'Việc cần làm, lịch thi, ghi chú và mục yêu thích đồng bộ giữa các thiết bị. Ảnh chỉ ở trên máy này.',
  collections: {
    tasks: 'Việc cần làm',
    exams: 'Lịch thi',
    notes: 'Ghi chú',
    cards: 'Thẻ Hôm nay',
    favourites: 'Yêu thích',
    savedItems: 'Mục đã lưu',
    trialCourses: 'Môn xếp thử',
  },
};
