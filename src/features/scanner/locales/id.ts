import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  deniedTitle: 'Akses kamera nonaktif',
  deniedMessage: 'Izinkan kamera di Pengaturan untuk memindai. Gambar tidak disimpan.',
  unavailableTitle: 'Kamera tidak tersedia',
  unavailableMessage: 'Mungkin dipakai aplikasi lain, atau perangkat tanpa kamera.',
};
