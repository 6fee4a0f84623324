import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Rumah dan waktu tempuh',
  homeSet: 'Rumah sudah diatur',
  homeUnset: 'Di mana rumahmu?',
  homeReason:
    'Atur saat di rumah, dan Nextbell menghitung kapan harus berangkat. Lokasi tetap di ponsel ini.',
  useLocation: 'Pakai lokasi saat ini',
  removeHome: 'Hapus rumah',
  homeRemoved: 'Rumah dihapus',
  denied: 'Lokasi nonaktif untuk Nextbell. Kamu bisa pilih waktu tempuh di bawah.',
  enableLocation: 'Aktifkan lokasi',
  unavailable: 'Lokasimu tidak ditemukan. Coba lagi atau pilih waktu tempuh di bawah.',
  travelTime: 'Waktu tempuh dari rumah',
  travelHint: 'Perkiraan hanya dari jarak. Jika tahu waktu biasanya, pilih saja.',
  estimated: 'Sekitar {{duration}}',
  notSet: 'Belum diatur',
  tooFar: 'Terlalu jauh untuk ditaksir',
};
