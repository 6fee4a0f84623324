import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Sincronizar',
  lastSynced: 'Sincronizado: {{time}}',
  never: 'Sin sincronizar',
  nothingWaiting: 'Nada pendiente',
  waiting_one: '{{count}} cambio por sincronizar',
  waiting_other: '{{count}} cambios por sincronizar',
  refused_one: '{{count}} cambio no se sincronizó',
  refused_other: '{{count}} cambios no se sincronizaron',
  refusedHint: 'Todo sigue guardado en este teléfono.',
  offlineHint: 'Los cambios se guardan y se sincronizan luego.',
  scope:
    'Tareas, exámenes, apuntes y favoritos se sincronizan. Las fotos se quedan en este teléfono.',
  collections: {
    tasks: 'Tareas',
    exams: 'Exámenes',
    notes: 'Apuntes',
    cards: 'Tarjetas de Hoy',
    favourites: 'Favoritos',
    savedItems: 'Guardados',
    trialCourses: 'Materias de prueba',
  },
};
