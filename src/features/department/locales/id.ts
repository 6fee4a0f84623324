import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Jurusan',
  call: 'Telepon',
  email: 'Email',
  website: 'Situs',
  schoolWebsite: 'Situs kampus',
  news: 'Berita jurusan',
  noNews: 'Tak ada pengumuman',
  faculty: 'Dosen',
  myTeachers: 'Dosenku',
  otherTeachers: 'Dosenku yang lain',
  portal: 'Portal jurusan',
  tool: { rooms: 'Pesan ruang', lockers: 'Lemari loker', repairs: 'Lapor kerusakan' },
  advisor: {
    title: 'Dosen wali',
    choose: 'Pilih dosen wali',
    change: 'Ubah',
    reset: 'Tidak memilih',
  },
  teacher: {
    title: 'Dosen',
    choose: 'Pilih dosen',
    office: 'Kantor',
    officeHours: 'Jam konsultasi',
    syllabusHours: 'Jam konsultasi, dari silabus',
    timetable: 'Lihat jadwal',
    courses: 'Mengajarmu',
    noContact: 'Tidak ada info kontak',
    noContactHint: 'Cek silabus atau tanya kantor jurusan.',
  },
};
