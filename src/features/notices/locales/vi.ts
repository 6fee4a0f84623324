import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  kind: {
    water: 'Cắt nước',
    power: 'Cắt điện',
    waterAndPower: 'Cắt điện và nước',
    library: 'Thư viện đóng cửa',
  },
  atLocation: '{{event}} tại {{location}}',
  libraryHoliday: 'Thư viện nghỉ dịp {{holiday}}',
  source: { calendar: 'Lịch năm học', city: 'TP. Đài Bắc, {{time}}' },
  closure: {
    cancelled: 'Nghỉ học',
    unparsed: 'Có thông báo nghỉ cần đọc',
    none: 'Không có báo nghỉ học',
    noneHint: 'Khi có bão và thiên tai khác',
    unknown: 'Chưa rõ có nghỉ học không',
    unknownHint: 'Khi thời tiết xấu, hãy xem thông báo chính thức',
  },
};
