import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Maba',
  welcome: 'Selamat datang, {{name}}',
  remaining_other: '{{count}} langkah lagi, kamu siap',
  allDone: 'Semua beres',
  checklist: 'Ceklis',
  checklistNote: 'Ini saran dari Nextbell. Ikuti juga petunjuk resmi kampus.',
  step: {
    fees: 'Bayar uang kuliah',
    mail: 'Coba email kampus',
    timetable: 'Cek jadwalmu',
    rooms: 'Cari ruang kelasmu',
    wifi: 'Sambung ke Wi-Fi kampus',
    reminders: 'Aktifkan pengingat kelas',
  },
  sendTestMail: 'Kirim email ke dirimu',
  dates: {
    title: 'Tanggal penting',
    orientation: 'Orientasi',
    classesStart: 'Mulai kuliah',
    midterms: 'UTS',
    inDays_other: '{{count}} hari lagi',
  },
  guides: 'Pekan pertamamu',
  guide: {
    rooms: {
      title: 'Membaca nomor ruang',
      body: 'G313 berarti gedung G, lantai 3. Huruf kedua B, seperti CB105, berarti basemen.',
    },
    campuses: {
      title: 'Dua kampus',
      body: 'Bo’ai dan Tianmu berjarak 9 km, dan keduanya punya gedung A, B, dan C. Cek kampusnya sebelum berangkat.',
    },
    courses: {
      title: 'Memilih matkul',
      body: 'KRS punya dua tahap, lalu revisi manual. Simulasikan matkul di jadwalmu dulu untuk melihat yang bentrok.',
    },
    term: {
      title: 'Alur semester',
      body: 'UAS ada di pekan 16, disusul dua pekan kuliah fleksibel. Dosen bisa memindahkan ujiannya.',
    },
    support: {
      title: 'Butuh teman bicara',
      body: 'Pusat konseling gratis di kedua kampus. Telepon untuk membuat janji.',
    },
  },
  closed: 'Untuk mahasiswa baru',
  closedHint: 'Bagian ini dibuka untuk mahasiswa baru pada pekan-pekan awal.',
  exploreCampus: 'Jelajahi kampus',
};
