import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Lowongan',
  detailTitle: 'Lowongan',
  search: 'Cari lowongan, perusahaan',
  openCount_other: '{{count}} lowongan',
  fitFilter: 'Pas waktu luangku',
  fittingCount_other: '{{count}} cocok dengan jadwalmu',
  kindLabel: 'Jenis kerja',
  kind: { partTime: 'Paruh waktu', internship: 'Magang', fullTime: 'Purnawaktu' },
  fit: { fits: 'Pas dengan jadwalmu', flexible: 'Jam fleksibel', clashes: 'Bentrok dengan kelas' },
  free: 'Kamu luang',
  pay: 'Gaji',
  hours: 'Jam kerja',
  deadline: 'Batas lamaran',
  applyBy: 'Lamar s.d. {{date}}',
  closed: 'Ditutup',
  keywordExample: 'mis. 實習, Python',
  empty: 'Belum ada lowongan',
  emptyHint: 'Ketuk lonceng agar dikabari saat ada lowongan cocok.',
  reminder: { title: 'Lowongan tersimpan', description: 'Tiga hari dan sehari sebelum ditutup' },
  alert: { title: 'Kata kunci lowongan', description: 'Saat lowongan baru cocok' },
};
