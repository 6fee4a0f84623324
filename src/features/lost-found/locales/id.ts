import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Barang hilang',
  search: 'Cari barang temuan',
  prompt: 'Ada yang hilang?',
  watchHint: 'Dapatkan notifikasi saat ada barang yang cocok.',
  watch: 'Pantau',
  watchList: 'Pantauan',
  editWatchList: 'Edit pantauan',
  keywordExample: 'mis. 傘, AirPods',
  match: 'Cocok',
  matchCount_other: '{{count}} mungkin cocok',
  noMatch: 'Belum ada',
  description: 'Deskripsi',
  foundLocation: 'Lokasi temuan',
  foundDate: 'Ditemukan',
  claimLocation: 'Ambil di',
  readNotice: 'Baca pengumuman',
  empty: 'Belum ada barang temuan',
  emptyHint: 'Tidak semua temuan diumumkan. Tanya kantor terdekat dari lokasi hilangnya.',
  findOffice: 'Cari kantor',
  alertDescription: 'Saat barang temuan cocok dengan pantauanmu',
};
