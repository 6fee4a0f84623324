import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Pengingat',
  next: 'Pengingat berikut',
  later: 'Setelah itu',
  scheduled: 'Pengingat terjadwal',
  nextAt: 'Berikut: {{time}}',
  noneScheduled: 'Belum ada pengingat',
  noneScheduledHint: 'Pengingat yang aktif muncul di sini saat ada agenda mendatang.',
  permission: {
    off: 'Notifikasi nonaktif',
    allow: 'Aktifkan pengingat',
    reason: 'Tahu ruangan sebelum tiap kelas, dan langsung dikabari jika kuliah ditiadakan.',
  },
  inexact: {
    title: 'Pengingat bisa telat',
    message: 'Android bisa menundanya jika Nextbell tak diizinkan menyetel alarm dan pengingat.',
    action: 'Izinkan tepat waktu',
  },
  group: {
    classes: 'Kuliah',
    travel: 'Perjalanan',
    summaries: 'Ringkasan',
    notices: 'Info kampus',
  },
  leadTime: 'Waktu sebelum kelas',
  morningTime: 'Waktu pagi',
  eveningTime: 'Waktu malam',
  needsCommute: 'Perlu untuk pengingat berangkat',
  type: {
    class: { title: 'Sebelum kelas', description: 'Dengan ruang dan lantai' },
    leaveHome: {
      title: 'Waktunya berangkat',
      description: '15 menit lebih awal jika mungkin hujan',
    },
    rainGear: { title: 'Bawa payung', description: 'Jika mungkin hujan di perjalanan' },
    morningDigest: { title: 'Ringkasan pagi', description: 'Kelas dan sorotan hari itu' },
    tomorrowPreview: { title: 'Sekilas besok', description: 'Pada malam sebelumnya' },
    sundayPreview: { title: 'Ringkasan Minggu', description: 'Sepekan ke depan' },
    closure: { title: 'Peliburan kuliah', description: 'Topan dan bencana lain' },
    cut: { title: 'Air dan listrik mati', description: 'Pada malam sebelumnya' },
    library: { title: 'Perpus tutup', description: 'Pada malam sebelumnya' },
  },
  message: {
    class: '{{course}} pukul {{time}}',
    leave: 'Saatnya berangkat',
    leaveEarly: 'Mungkin hujan, pergi lebih awal',
    leaveBody: '{{course}} mulai pukul {{time}}. Perjalanan sekitar {{duration}}.',
    morningDigest: 'Hari ini: {{classes}}',
    tomorrowPreview: 'Besok: {{classes}}',
    sundayPreview: 'Pekan depan: {{classes}}',
    classCount_other: '{{count}} kelas',
    noClasses: 'tanpa kelas',
    firstClass: 'Pertama: {{weekday}} {{line}}',
  },
};
