import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Mi semestre',
  term: 'Semestre',
  empty: 'Aún no hay nada que repasar',
  emptyHint: 'Tu resumen empieza tras la primera clase.',
  openTimetable: 'Abrir el horario',
  previous: 'Tarjeta anterior',
  next: 'Tarjeta siguiente',
  position: 'Tarjeta {{number}} de {{total}}',
  shareCard: 'Compartir tarjeta',
  shareAll: 'Compartir todas en imagen',
  shareVideo: 'Compartir en video',
  videoLength: '{{seconds}} s, creado en este teléfono',
  preparing: 'Preparando… {{percent}}%',
  exportFailed: 'No se pudo crear. Deja Nextbell abierta y reintenta.',
  includeGrades: 'Incluir mis notas',
  includeGradesHint: 'Las verá quien lo reciba',
  noGrades: 'Aún no hay notas finales',
  basis: 'Horas según tu horario, sin festivos ni clases canceladas.',
  cover: {
    finished: 'Así fue mi semestre',
    ongoing: 'Mi semestre hasta hoy',
  },
  classHours: {
    heading: 'Horas de clase',
    caption_one: '{{count}} clase. Cada rayo es un día.',
    caption_other: '{{count}} clases. Cada rayo es un día.',
  },
  busiestDay: {
    heading: 'Día más intenso',
  },
  topCourse: {
    heading: 'Más tiempo en',
  },
  classTime: '{{duration}} de clase en total',
  streak: {
    heading: 'Mejor racha de estudio',
    figure_one: '{{count}} día',
    figure_other: '{{count}} días',
    caption: '{{duration}} de estudio en total',
  },
  tasks: {
    heading: 'Tareas hechas',
    caption: 'De {{total}} en mi lista',
  },
  books: {
    heading: 'Libros prestados',
    caption: 'Lo que me llevé para leer',
  },
  grades: {
    average: 'Promedio',
    best: 'Mejor nota',
    caption: 'Donde mejor me fue',
  },
  summary: {
    heading: 'Mi semestre en breve',
  },
};
