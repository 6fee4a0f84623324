import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Tenggat',
  viewLabel: 'Tampilan',
  views: { timeline: 'Linimasa', term: 'Per pekan' },
  filterLabel: 'Jenis',
  categories: {
    tasks: 'Tugas',
    exams: 'Ujian',
    school: 'Kampus',
    library: 'Perpus',
    activities: 'Acara, lowongan',
    notices: 'Info',
    other: 'Lainnya',
  },
  overdue: 'Terlambat',
  thisWeek: 'Pekan ini',
  nextWeek: 'Pekan depan',
  nothingDue: 'Tanpa tenggat',
  emptyMessage: 'Tugas, ujian, agenda kampus, pinjaman, dan acara yang diikuti muncul di sini.',
  heavy: 'Padat',
  heavyWeeks_other: 'Pekan {{weeks}} padat',
  noHeavyWeeks: 'Tak ada pekan padat lagi',
  weeksAhead: 'Mulai pekan ini',
  weeksPast: 'Sebelumnya',
  examCount_other: '{{count}} ujian',
  taskCount_other: '{{count}} tugas',
  otherCount_other: '{{count}} agenda lain',
  reminder: {
    title: 'Tenggat kampus',
    hint: 'Pukul 20:00 sehari sebelumnya',
    lastDay: 'Besok hari terakhir',
  },
};
