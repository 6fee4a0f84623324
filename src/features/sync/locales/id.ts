import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Sinkron',
  lastSynced: 'Disinkronkan {{time}}',
  never: 'Belum sinkron',
  nothingWaiting: 'Tidak ada antrean',
  waiting_other: '{{count}} perubahan belum sinkron',
  refused_other: '{{count}} perubahan gagal sinkron',
  refusedHint: 'Semua tetap tersimpan di ponsel ini.',
  offlineHint: 'Disimpan di sini dan disinkronkan nanti.',
  scope:
    'Tugas, ujian, catatan, dan favorit disinkronkan antarperangkat. Foto tetap di ponsel ini.',
  collections: {
    tasks: 'Tugas',
    exams: 'Ujian',
    notes: 'Catatan',
    cards: 'Kartu Hari ini',
    favourites: 'Favorit',
    savedItems: 'Item tersimpan',
    trialCourses: 'Matkul simulasi',
  },
};
