import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Hạn chót',
  viewLabel: 'Kiểu xem',
  views: { timeline: 'Theo ngày', term: 'Theo tuần' },
  filterLabel: 'Loại',
  categories: {
    tasks: 'Việc',
    exams: 'Thi',
    school: 'Trường',
    library: 'Thư viện',
    activities: 'Sự kiện, việc làm',
    notices: 'Thông báo',
    other: 'Khác',
  },
  overdue: 'Quá hạn',
  thisWeek: 'Tuần này',
  nextWeek: 'Tuần sau',
  nothingDue: 'Không có hạn nào',
  emptyMessage:
    'Việc cần làm, lịch thi, lịch trường, sách mượn và sự kiện bạn theo dõi sẽ hiện ở đây.',
  heavy: 'Bận',
  heavyWeeks_other: 'Tuần {{weeks}} khá bận',
  noHeavyWeeks: 'Sắp tới không có tuần bận',
  weeksAhead: 'Từ tuần này',
  weeksPast: 'Trước đó',
  examCount_other: '{{count}} bài thi',
  taskCount_other: '{{count}} việc',
  otherCount_other: '{{count}} mốc khác',
  reminder: {
    title: 'Hạn của trường',
    hint: 'Lúc 20:00 trước ngày cuối',
    lastDay: 'Mai là ngày cuối',
  },
};
