import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Mata kuliah',
  tabs: { info: 'Info', syllabus: 'Silabus', folder: 'Folder', tasks: 'Tugas' },
  nextClass: 'Kelas berikut',
  listedRoom: 'Data kampus: {{room}}',
  estimate: 'Estimasi',
  notices: 'Info terkait',
  choose: 'Pilih matkul',
  notFound: 'Matkul itu tidak ada di jadwalmu',
  syllabus: {
    objectives: 'Tujuan',
    grading: 'Penilaian',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: 'UTS',
      final: 'UAS',
      homework: 'Tugas',
      quizzes: 'Kuis',
      attendance: 'Kehadiran',
      coursework: 'Harian',
    },
    weeklyPlan: 'Rencana mingguan',
    thisWeek: 'Pekan ini',
    officeHours: 'Konsultasi: {{hours}}',
    unpublished: 'Belum ada silabus',
    unpublishedMessage: 'Dosen belum mengunggahnya. Tarik ke bawah untuk cek lagi.',
    textbooks: {
      title: 'Buku teks',
      count_other: '{{count}} buku',
      required: 'Bacaan wajib',
      furtherReading: 'Bacaan tambahan',
      syllabusesRead: '{{readCount}} dari {{totalCount}} silabus dibaca',
      byCourse: 'Per matkul',
      none: 'Tidak ada buku',
    },
  },
};
