import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Dokumen',
  certificate: { title: 'Surat aktif kuliah', purpose: 'Bukti mahasiswa aktif semester ini' },
  transcript: { title: 'Transkrip', purpose: 'Semua nilai akhir, sebagai acuan' },
  confirmation: { title: 'Kartu rencana studi', purpose: 'Matkulmu semester ini' },
  download: 'Unduh PDF',
  view: 'Lihat',
  update: 'Unduh versi terbaru',
  saved: 'Disimpan {{time}}',
  earlierTerm: 'Dari semester lalu',
  offline: 'Dokumen tersimpan tetap bisa dibuka.',
  note: 'Ini PDF asli dari kampus. Tersimpan di ponsel untuk dibuka offline sampai kamu keluar.',
};
