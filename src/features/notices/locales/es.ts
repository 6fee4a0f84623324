import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  kind: {
    water: 'Corte de agua',
    power: 'Corte de luz',
    waterAndPower: 'Corte de agua y luz',
    library: 'Biblioteca cerrada',
  },
  atLocation: '{{event}} en {{location}}',
  libraryHoliday: 'Biblioteca cerrada por {{holiday}}',
  source: {
    calendar: 'Calendario oficial',
    city: 'Taipéi, {{time}}',
  },
  closure: {
    cancelled: 'Clases suspendidas',
    unparsed: 'Lee el aviso de suspensión',
    none: 'Sin suspensión anunciada',
    noneHint: 'Por tifones y otros desastres',
    unknown: 'Sin datos de suspensión',
    unknownHint: 'Con mal tiempo, mira los avisos oficiales',
  },
};
