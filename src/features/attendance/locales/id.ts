import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Kehadiran',
  view: { courses: 'Matkul', records: 'Riwayat', allTerms: 'Semua' },
  absences: 'Jatah absen',
  absencesLeft_other: 'Sisa {{count}} absen',
  overLimit_other: 'Lebih {{count}} absen',
  left: 'Sisa {{periods}}',
  over: 'Lebih {{periods}}',
  unit: { left: 'tersisa', over: 'lebih' },
  used: 'Absen {{used}} dari jatah {{limit}}',
  ofLimit: 'dari {{limit}}',
  nearLimit: 'Dekat batas',
  talkToTeacher: 'Hubungi dosenmu',
  allClear: 'Aman',
  noLimit: 'Tanpa batas',
  byCourse: 'Sisa absen',
  ambiguous: '{{periods}} mungkin milik matkul yang bentrok',
  unmatched_other: '{{count}} absen tidak cocok dengan jadwalmu',
  method:
    'Dihitung per sesi. Batasnya SKS × {{weeks}} pekan ÷ 3; matkul 0 SKS memakai jumlah sesi per pekan. Telat dan izin tidak dihitung. Aturan dosenmu bisa lebih ketat.',
  periods_other: 'Sesi {{periods}}',
  kind: { absent: 'Absen', late: 'Telat', leave: 'Izin' },
  periodsOfKind: { absent: 'Sesi absen', late: 'Sesi telat', leave: 'Sesi izin' },
  noClass: 'Tidak ada di jadwalmu',
  leaveRequested: 'Izin diajukan',
  skippedRows_other: '{{count}} baris di halaman kampus tidak terbaca',
  nothingOnRecord: 'Belum ada catatan',
  noCourses: {
    title: 'Belum ada batas',
    message: 'Muncul setelah ada tanggal dan kelas semester ini.',
  },
  clean: {
    title: 'Selalu hadir',
    message: 'Tidak ada catatan absen, telat, atau izin semester ini.',
  },
  military: 'Wajib militer',
  conduct: {
    title: 'Prestasi dan sanksi',
    commendation: 'Pujian',
    minorMerit: 'Prestasi kecil',
    majorMerit: 'Prestasi besar',
    reprimand: 'Teguran',
    minorDemerit: 'Sanksi ringan',
    majorDemerit: 'Sanksi berat',
  },
};
