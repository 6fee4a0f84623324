import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  pins: {
    title: 'Tersemat',
    edit: 'Edit sematan',
    hint: 'Kamu juga bisa menahan fitur lalu menyeretnya ke bilah sisi.',
  },
  shortcuts: 'Pintasan keyboard',
  menus: { actions: 'Tindakan', go: 'Buka', refresh: 'Muat ulang' },
  tasks: {
    calendar: 'Pekan mendatang',
    hint: 'Tahan tugas, lalu seret ke suatu hari untuk mengubah tenggat.',
    move: 'Pindahkan “{{title}}” ke hari lain',
    moveTitle: 'Pindah ke hari lain',
    moved: 'Tenggat baru {{date}}',
  },
  trialHint: 'Tahan matkul dan seret ke sini, atau ketuk tombol +.',
};
