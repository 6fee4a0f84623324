import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: 'Jaringan',
  username: 'Nama akun',
  serverCheck: 'Memeriksa sertifikat {{server}} sebelum mengirim sandi',
  setUp: 'Atur Wi-Fi',
  otherPassword: 'Pakai sandi lain',
  password: 'Sandi Wi-Fi',
  passwordUse: 'Hanya dikirim ke pengaturan Wi-Fi ponsel.',
  result: {
    saved: { title: 'Jaringan disimpan', message: 'Ponsel tersambung saat dalam jangkauan.' },
    cancelled: {
      title: 'Belum tersimpan',
      message: 'Coba lagi, dan setujui saat ponsel bertanya.',
    },
    unsupported: { title: 'Perlu Android 11 ke atas', message: 'Ikuti panduan di bawah.' },
    failed: {
      title: 'Jaringan gagal disimpan',
      message: 'Coba lagi, atau ikuti panduan di bawah.',
    },
  },
  noNetwork: {
    title: 'Ikuti panduan',
    message:
      'Pengaturan sekali ketuk perlu sertifikat jaringan kampus, yang tidak dimiliki Nextbell.',
  },
  guides: 'Panduan',
  guide: {
    campus: { title: 'Jaringan kampus', summary: 'Atur di pengaturan ponsel' },
    eduroam: { title: 'eduroam', summary: 'Di universitas seluruh dunia' },
    tanet: { title: 'TANetRoaming', summary: 'Di kampus lain di Taiwan' },
    public: { title: 'Wi-Fi publik', summary: 'Di stasiun, perpustakaan, kafe' },
  },
  step: {
    askSchool: 'Minta nama jaringan dan nama server dari kampus.',
    askRoaming: 'Tanya kampus apakah akunmu bisa roaming, dan apa domainnya.',
    chooseCampus: 'Pilih jaringan itu di pengaturan Wi-Fi ponsel.',
    chooseEduroam: 'Pilih eduroam di pengaturan Wi-Fi ponsel.',
    chooseTanet: 'Pilih TANetRoaming di pengaturan Wi-Fi ponsel.',
    choosePublic: 'Cek nama jaringan di papan atau ke petugas, lalu sambungkan.',
    enterAccount: 'Masukkan akun dan sandi kampusmu.',
    enterRoamingAccount: 'Masukkan akun sebagai NIM@domain, lalu sandimu.',
    certificateIos: 'Ketuk Percayai hanya jika sertifikat sama dengan terbitan kampus.',
    certificateAndroid: 'Pilih sertifikat CA dari kampus, lalu isi domain dengan nama servernya.',
    openPortal: 'Tunggu halaman masuk, atau buka situs apa saja agar muncul.',
    keepPassword: 'Setujui ketentuan. Jangan masukkan sandi kampus di sini.',
  },
  warning: {
    certificate: {
      title: 'Jangan lewati cek sertifikat',
      message: 'Jaringan palsu bernama sama bisa mencuri sandimu.',
    },
    openNetwork: {
      title: 'Jaringan ini tak terenkripsi',
      message: 'Ketik sandi hanya di halaman berawalan https.',
    },
  },
};
