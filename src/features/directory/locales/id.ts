import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Direktori',
  search: 'Cari kantor dan ekstensi',
  switchboard: 'Operator {{campus}}',
  extension: 'Ekst. {{extension}}',
  call: 'Telepon {{name}}',
  mail: 'Email {{name}}',
  dialHint: 'Ekstensi ditekan otomatis',
  noApp: 'Tidak ada aplikasi untuk membuka {{target}}',
  noMatch: 'Kantor tak ditemukan',
  noMatchHint: 'Operator bisa menyambungkanmu.',
  emergency: {
    title: 'Darurat',
    summary: 'Ambulans, polisi, dan hotline',
    alwaysOpen: '24 jam',
    address: 'Sebutkan lokasimu',
    campus: 'Di kampus',
    safetyCenter: 'Pusat keamanan kampus',
    safetyCenterHint: 'Buka situsnya',
    support: 'Hotline',
  },
};
