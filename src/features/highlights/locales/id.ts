import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Sorotan',
  options: 'Opsi lain',
  notice: 'Info',
  noDate: 'Lihat tanggal di pengumuman',
  dismiss: 'Hapus dari Hari ini',
  dismissed: 'Sorotan dihapus',
};
