import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  field: 'Matkul, catatan, ruang, berita…',
  scope: 'Mencari data di ponsel ini, jadi bisa dipakai offline.',
  recent: 'Baru dicari',
  recentCleared: 'Riwayat pencarian dihapus',
  resultCount_other: '{{count}} hasil',
  showMore: 'Lihat lagi',
  noMatch: 'Tak ditemukan',
  noMatchHint: 'Coba kata lebih pendek, atau nama Mandarin atau Inggris.',
  groups: {
    features: 'Fitur',
    courses: 'Matkul',
    tasks: 'Tugas',
    notes: 'Catatan',
    teachers: 'Dosen',
    rooms: 'Ruang',
    news: 'Berita',
    events: 'Acara',
    places: 'Tempat',
  },
  features: {
    title: 'Semua fitur',
    field: 'Cari fitur',
    shortcuts: 'Pintasanmu',
    hint: 'Bintangi fitur agar jadi pintasan di Hari ini.',
    add: 'Tambah {{name}} ke favorit',
    remove: 'Hapus {{name}} dari favorit',
    categories: {
      classes: 'Kuliah',
      study: 'Belajar',
      records: 'Akademik',
      library: 'Perpustakaan',
      places: 'Sekitar kampus',
      campusLife: 'Kehidupan kampus',
      app: 'Nextbell',
    },
  },
};
