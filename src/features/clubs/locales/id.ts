import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Klub',
  tab: { clubs: 'Klub', exchange: 'Pertukaran', chat: 'Grup chat' },
  search: 'Cari klub',
  empty: 'Sedang mencari klub?',
  emptyHint: 'Nextbell tidak punya daftar klub dari kampus. Coba tanya himpunan mahasiswa.',
  association: 'Himpunan mahasiswa',
  noExchange: 'Belum ada info pertukaran',
  noExchangeHint: 'Langkah dan dokumennya ada di Formulir dan FAQ.',
  chat: {
    warning: 'Tidak dikelola kampus atau Nextbell',
    warningHint: 'Jangan bagikan sandi atau nomor identitas di grup.',
    unofficial: 'Tak resmi',
    empty: 'Simpan grupmu di sini',
    emptyHint: 'Tambah tautan undangan kelas, asrama, atau klub. Hanya kamu yang melihatnya.',
    add: 'Tambah grup',
    name: 'Nama grup',
    link: 'Tautan undangan',
    invalidLink: 'Tempel tautan yang diawali https://',
  },
};
