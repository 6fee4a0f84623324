import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  tagline: 'Tahu kelas berikutnya tanpa tanya.',
  studentId: 'NIM',
  password: 'Sandi',
  libraryPassword: 'Sandi perpustakaan (opsional)',
  showPassword: 'Tampilkan sandi',
  hidePassword: 'Sembunyikan sandi',
  signIn: 'Masuk',
  rejected: 'Sandi tersimpan tidak berlaku lagi. Semua datamu masih ada.',
  unofficial: 'Tidak resmi, buatan mahasiswa. Tanpa dukungan universitas.',
  passwordUse: {
    title: 'Cara sandimu digunakan',
    phone: {
      title: 'Hanya di ponsel ini',
      body: 'Sandi ada di penyimpanan aman ponsel, tidak disinkronkan atau dicadangkan.',
    },
    server: {
      title: 'Diteruskan ke kampus',
      body: 'Saat kamu masuk, sandi dikirim terenkripsi ke server Nextbell, lalu diteruskan ke sistem kampus. Ini diulang saat sesi kampus berakhir. Server tidak menyimpan atau mencatatnya.',
    },
    lockout: {
      title: 'Tidak diulang jika ditolak',
      body: 'Jika ditolak kampus, Nextbell menghapusnya dan bertanya lagi agar akunmu tidak terkunci.',
    },
    signOut: {
      title: 'Dihapus saat kamu keluar',
      body: 'Saat keluar, sandi dan semua datamu dihapus dari ponsel ini.',
    },
  },
};
