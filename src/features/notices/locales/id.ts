import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  kind: {
    water: 'Air mati',
    power: 'Listrik mati',
    waterAndPower: 'Air dan listrik mati',
    library: 'Perpus tutup',
  },
  atLocation: '{{event}} di {{location}}',
  libraryHoliday: 'Perpus tutup karena {{holiday}}',
  source: { calendar: 'Kalender kampus', city: 'Kota Taipei, {{time}}' },
  closure: {
    cancelled: 'Kuliah ditiadakan',
    unparsed: 'Baca info peliburan',
    none: 'Tak ada info peliburan',
    noneHint: 'Untuk topan dan bencana lain',
    unknown: 'Status peliburan tak diketahui',
    unknownHint: 'Saat cuaca buruk, cek pengumuman resmi',
  },
};
