import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Terjemahan',
  enable: 'Terjemahkan konten kampus',
  enableHint: 'Berita, acara, silabus, dll. Mengunduh hingga sekitar 60 MB.',
  chineseActive: 'Tersedia jika bahasa aplikasi bukan Mandarin',
  privacy:
    'Google Terjemahan berjalan di ponsel ini, jadi teks tidak dikirim. Hasilnya bisa keliru: cek tanggal di teks asli.',
  download: 'Unduh paket bahasa',
  downloading: 'Mengunduh… {{percent}}%',
  downloadFailed: 'Unduhan gagal. Periksa koneksimu.',
  ready: 'Siap, bisa offline',
  remove: 'Hapus paket bahasa',
  translated: 'Diterjemahkan Google',
  original: 'Teks asli',
  showOriginal: 'Lihat aslinya',
  showTranslation: 'Lihat terjemahan',
};
