import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  pins: {
    title: 'Đã ghim',
    edit: 'Sửa ghim',
    hint: 'Bạn cũng có thể giữ một tính năng và kéo vào thanh bên.',
  },
  shortcuts: 'Phím tắt',
  menus: { actions: 'Tác vụ', go: 'Đi', refresh: 'Làm mới' },
  tasks: {
    calendar: 'Các tuần tới',
    hint: 'Giữ một việc và kéo vào một ngày để đổi hạn.',
    move: 'Dời “{{title}}” sang ngày khác',
    moveTitle: 'Dời sang ngày khác',
    moved: 'Hạn mới {{date}}',
  },
  trialHint: 'Giữ một môn và kéo vào đây, hoặc chạm nút +.',
};
